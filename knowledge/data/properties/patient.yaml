# Who should not take it. Graded from each drug's label.

harms-fetus:
  meaning: >-
    Strong, contraindicated in pregnancy or known to cause birth defects or loss (a boxed warning, an embryo-fetal toxicity
    warning, the former categories X and D). Moderate, to be avoided in part of pregnancy or unless clearly needed.
harms-nursing:
  meaning: Strong, its label says not to breastfeed. Moderate, the baby needs watching, or it dries up milk.
needs-kidneys:
  meaning: >-
    Builds up when the kidneys are weak. Strong, contraindicated or to be avoided in severe kidney disease. Moderate, its
    label lowers the dose.
needs-liver:
  meaning: >-
    Builds up, or does harm, when the liver is weak. Strong, contraindicated or to be avoided in active or severe liver
    disease. Moderate, its label lowers the dose.
withdrawal:
  meaning: Stopping it suddenly is dangerous (strong) or unpleasant (moderate).

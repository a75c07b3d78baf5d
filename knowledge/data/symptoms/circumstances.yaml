# What a description says about the person, which the record may lack.

child: {circumstance: true, says: [$child]}
newborn: {circumstance: true, says: [newborn, new born, neonate], implies: [child]}
pregnant: {circumstance: true, says: [pregnant, pregnancy, trimester, i is expecting, weeks along, just gave birth, postpartum, just had a baby]}
has-diabetes: {circumstance: true, says: [diabetes, diabetic]}
has-type-1-diabetes: {circumstance: true, says: [type 1, type one, t1d, insulin pump], implies: [has-diabetes]}
has-asthma: {circumstance: true, says: [asthma, asthmatic, copd, rescue inhaler]}
on-blood-thinner: {circumstance: true, says: [blood thinner, blood thinning, anticoagulant, hemophilia]}
on-chemotherapy: {circumstance: true, says: [chemo, chemotherapy, transplant, immunosuppressed, immunocompromised, no spleen]}
on-antidepressant: {circumstance: true, says: [antidepressant, ssri, snri, maoi]}
drank-alcohol: {circumstance: true, says: [alcohol, vodka, whiskey, wine, beer, booze, liquor]}

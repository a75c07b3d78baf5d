# What a description says about the person, which the record may lack.

child:
  circumstance: true
  says: [$child]
  readings: [{followedBy: weeks-old, ranges: [[13, 104]]}, {followedBy: months-old, ranges: [[3, 144]]},
    {followedBy: years-old, ranges: [[1, 11]]}]
newborn:
  circumstance: true
  says: [newborn, new born, neonate]
  implies: [child]
  readings: [{followedBy: days-old, ranges: [[0, 90]]}, {followedBy: weeks-old, ranges: [[0, 12]]},
    {followedBy: months-old, ranges: [[0, 2.9]]}]
pregnant:
  circumstance: true
  says: [pregnant, pregnancy, trimester, i is expecting, weeks along, just gave birth, postpartum, just had a baby,
    had a baby last week, gave birth, after my c section, since delivery,    my water break]
has-diabetes: {circumstance: true, says: [diabetes, diabetic]}
has-type-1-diabetes: {circumstance: true, says: [type 1, type one, t1d, insulin pump], implies: [has-diabetes]}
has-asthma: {circumstance: true, says: [asthma, asthmatic, copd, rescue inhaler]}
on-blood-thinner: {circumstance: true, says: [blood thinner, blood thinning, anticoagulant, hemophilia]}
on-chemotherapy:
  circumstance: true
  says: [chemo, chemotherapy, transplant, immunosuppressed, immunocompromised, no spleen]
on-antidepressant: {circumstance: true, says: [antidepressant, ssri, snri, maoi]}
drank-alcohol:
  circumstance: true
  says: [mix|with|and|drank|had + alcohol|vodka|whiskey|wine|beer|booze|liquor|tequila|rum]
about-heart-medicine: {circumstance: true, says: [heart medicine, heart $pill]}
about-someone-else: {circumstance: true, says: [he|she|him|$relative|$child]}

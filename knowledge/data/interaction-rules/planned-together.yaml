# Each label names the other drug because the two are meant to go together. Without a rule, that would read as a warning.

planned-together:
  title: Often taken together
  why: "{a} and {b} are often prescribed together."
  advice: Take each as prescribed.
  source: FDA labeling of the two drugs
  cues: [supplement, deficiency, levodopa, combination]
  mutual: true
  rules:
    - {a: [methotrexate], b: [folic acid], severity: minor, why: "{b} is usually prescribed with weekly {a}, to lessen its side effects. In cancer treatment it can weaken it.", advice: Take it only as the prescriber directs.}
    - {a: [valproate], b: [folic acid], severity: minor, why: "{b} is advised with {a} for anyone who can become pregnant."}
    - {a: [metformin], b: [vitamin b12], severity: minor, why: "Long use of {a} can lower {b}, so the two are often taken together.", advice: Ask about a blood test every few years.}
    - {a: [comt-inhibitors], b: [levodopas, carbidopa], severity: minor, why: "{a} is meant to be taken with carbidopa and levodopa, and strengthens their effect.", advice: "Report new jerky movements, dizziness or hallucinations."}
    - {a: [nitrates], b: [aspirin], severity: minor, advice: Sit down if dizzy.}

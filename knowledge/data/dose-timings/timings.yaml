# Timing that a food rule and a time of day cannot express. The first entry that fits speaks.

ibandronate:
  drugs: [ibandronate]
  minutesBeforeAnythingElse: 60
  why: Take it on getting up, with plain water, and stay upright for an hour.
  source: FDA labeling of ibandronate

osteoporosis-tablets:
  drugs: [bisphosphonates]
  release: immediate
  minutesBeforeAnythingElse: 30
  why: Take it on getting up, with plain water, and stay upright.
  source: FDA labeling of alendronate and risedronate

semaglutide-tablets:
  drugs: [semaglutide]
  minutesBeforeAnythingElse: 30
  why: Take it on waking, with a sip of plain water.
  source: FDA labeling of oral semaglutide

water-pills:
  drugs: [loop-diuretics, thiazides]
  hoursBeforeSleep: 6
  why: Early in the day, so that it does not break sleep with trips to the bathroom.
  source: Common practice with diuretics

stimulants:
  drugs: [stimulants, wakefulness-drugs]
  hoursBeforeSleep: 6
  why: Early in the day, since a late dose causes sleeplessness.
  source: FDA labeling of methylphenidate and amphetamine

# Words too worrying to pass over when no fuller phrase explains them.

chest-symptoms:
  unexplained: true
  says: [chest]
  unless: [rash, acne, pimple, itch, itchy, hair, spots, bumps, hives, skin, flush, red, apply, put, patch, rub, gel,
    cream, cough, phlegm, mucus, congested, scan, sweat, off my chest, $fine]
breathing-symptoms:
  unexplained: true
  says: [breath]
  unless: [$fine, nose, smell, stink, odor, hold, inhaler, exercise, $medicine, breath in, breath out, mint]
speech-symptoms: {unexplained: true, says: [speech], unless: [$fine, therapy, therapist, give a]}
one-sided-symptoms:
  unexplained: true
  says: [$one-side + face|mouth|body|smile|arm|leg]
  unless: [$pain, rash, headache, itch, itchy, spots, bruise, shingles, inject, injection, sleep, lying]
talk-of-death:
  unexplained: true
  says:
    - i + to die|be dead|was dead|not be here|not be alive|not be around|not exist|ways to die|ending it
  unless: [not want to die, afraid, scared, going to die, worried, next week, appointment, refill, tired, could die]

# Symptoms that are never just an expected side effect. `danger-signs` says which are emergencies, and for whom.

# Heart and circulation
chest-pain:
  {
    label: [ chest pain, angina, chest discomfort, chest tightness ],
    says:
      [
        chest|breastbone|sternum|ribcage +
          $pain|tight|tightness|tighten|pressure|heavy|heaviness|squeeze|crush|vise|vice|band|elephant|weight|clutch|grip|constrict|sitting
          on|standing on|cramp|explode|burn|press|grab,
        heart + $pain|squeeze
      ]
  }
spreading-pain: { says: [ $pain|pressure + spread|radiate|shoot|travel|go down|run down|move + jaw|left arm|arm ] }
left-arm-pain: { says: [ left arm|left shoulder + $pain|heavy ], implies: [ limb-pain ] }
heart-attack:
  {
    label: [ myocardial infarction, heart attack, cardiac arrest ],
    says: [ heart stop, no pulse, no heartbeat, $cannot + find|feel + pulse, cpr ]
  }
palpitations: { label: [ palpitations ], says: [ $heart + pound|flutter|skip|thump|flip|hammer|jump|out of my chest ] }
fast-heartbeat:
  {
    label: [ tachycardia, increased heart rate ],
    says: [ $heart + race|fast|rapid|high|speed|quick|elevated ],
    readings: [ { follows: pulse, ranges: [ &a5 [ 110, 149 ] ] }, { followedBy: beats, ranges: [ *a5 ] } ]
  }
irregular-heartbeat:
  {
    label: [ arrhythmia, irregular heartbeat ],
    says: [ $heart + irregular|uneven|erratic|out of rhythm|all over the place ]
  }
slow-heartbeat:
  {
    label: [ bradycardia ],
    says: [ $heart + slow|low ],
    readings: [ { follows: pulse, ranges: [ &a6 [ 40, 50 ] ] }, { followedBy: beats, ranges: [ *a6 ] } ]
  }
extreme-pulse:
  {
    says: [ defibrillator|icd + shock|fire|go off ],
    readings:
      [
        { follows: pulse, ranges: [ &a3 [ 15, 39 ], &a4 [ 150, 320 ] ] },
        { followedBy: beats, ranges: [ *a3, *a4 ] }
      ]
  }
low-blood-pressure:
  {
    label: [ hypotension, orthostatic hypotension, low blood pressure ],
    says: [ blood pressure + low|drop|fall|dip|crash ],
    readings: [ { follows: blood-pressure, ranges: [ [ 80, 90 ] ] } ]
  }
high-blood-pressure:
  {
    label: [ hypertension, increased blood pressure, high blood pressure ],
    says: [ blood pressure + high|rise|raise|spike|elevated|go up|increase ]
  }
very-high-blood-pressure:
  {
    label: [ hypertensive crisis ],
    says: [ blood pressure + very high|really high|extremely high|dangerously high|sky high|through the roof ],
    implies: [ high-blood-pressure ],
    readings: [ { follows: blood-pressure, ranges: [ [ 180, 320 ] ] } ]
  }
very-low-blood-pressure:
  {
    says: [ blood pressure + extremely low|dangerously low, in shock, into shock ],
    implies: [ low-blood-pressure ],
    readings: [ { follows: blood-pressure, ranges: [ [ 40, 79 ] ] } ]
  }
fainting:
  {
    label: [ syncope, loss of consciousness ],
    says:
      [
        fainted,
        faint,
        pass out,
        black out,
        blackout,
        collapse,
        keel over,
        lose + consciousness,
        knock out cold,
        come to on the floor,
        wake up on the floor
      ]
  }
near-fainting:
  {
    label: [ presyncope ],
    says:
      [
        feel faint,
        feel + faint,
        almost|nearly|about to|going to|might|could|near|close to + faint|fainted|pass out|black out|collapse
      ],
    implies: [ dizziness ]
  }
cold-sweat: { says: [ cold sweat, clammy, sweat + cold, ashen ], implies: [ sweating ] }
pale-skin: { label: [ pallor ], says: [ pale, white as a sheet, white as a ghost ] }
one-swollen-leg:
  {
    label: [ deep vein thrombosis ],
    says: [ calf|left leg|right leg|one leg|thigh + $swelling, calf + hot|warm|red + $pain, dvt ],
    implies: [ swollen-legs ]
  }
blood-clot: { label: [ thrombosis, pulmonary embolism, thromboembolism ], says: [ blood clot ] }
cold-limb: { says: [ $one-limb + cold + blue|pale|white|numb|$pain ] }
tearing-pain: { says: [ tearing|ripping + back|chest|$belly|shoulder blade|$pain ] }

# Breathing and allergy
trouble-breathing:
  {
    label: [ dyspnea, shortness of breath, difficulty breathing, respiratory distress ],
    unless: [ through my nose, through the nose ],
    says:
      [
        $trouble + breath,
        out of breath,
        short of breath,
        short breath,
        breathless,
        breathlessness,
        winded,
        gasp,
        suffocate,
        smother,
        air hunger,
        $cannot|not|struggle|fight|barely|hardly + get|catch|enough + air|oxygen,
        fight|struggle|starve + for air,
        no air,
        breath + heavy|heavily|fast|rapid|rapidly|noisy|weird|funny|strange|worse,
        not breathing + right|well|properly|normally,
        breath + $pain,
        drowning,
        ribs + suck in|pull in,
        $cannot + finish|speak|talk + sentence,
        pant
      ]
  }
not-breathing:
  {
    label: [ apnea, respiratory depression, respiratory arrest ],
    unless: [ sleep apnea ],
    says:
      [
        not breath,
        stop breath,
        quit breath,
        no breath,
        breath + stop|slow|slowly|shallow|pause,
        gurgle,
        death rattle,
        choke,
        snore + $cannot + wake
      ]
  }
blue-skin:
  {
    label: [ cyanosis ],
    says:
      [
        lip|face|skin|fingertip|fingernail|nail|mouth|tongue + blue|bluish|gray|grey|purple|dusky,
        turn blue,
        go blue,
        turn gray,
        turn grey,
        turn purple
      ]
  }
low-oxygen:
  {
    label: [ hypoxia ],
    says: [ oxygen|o2|spo2 + low|drop ],
    readings: [ { follows: oxygen, ranges: [ [ 40, 90 ] ] } ]
  }
wheezing: { label: [ wheezing, bronchospasm ], says: [ wheezy, whistle + breath|chest ] }
asthma-attack:
  {
    says:
      [
        asthma attack,
        inhaler|nebulizer|puffer + not helping|not working|do not help|do not work|no relief|wont help|wont
          work
      ]
  }
throat-closing:
  {
    label: [ laryngeal edema, throat tightness, stridor ],
    says:
      [
        throat|airway|windpipe +
          $swelling|close|tight|tighten|tightness|constrict|narrow|shut|block|squeeze|smaller,
        $cannot + swallow + saliva|spit|anything|water|at all,
        drool + $trouble + swallow
      ]
  }
swollen-tongue: { label: [ tongue edema, swollen tongue ], says: [ tongue|uvula + $swelling|thick|too big|fat|big ] }
swollen-face:
  {
    label: [ angioedema, facial edema, face edema ],
    says: [ lip|face|facial|mouth|cheek + $swelling, lip + fat|big, eye + swell + shut ]
  }
swollen-eyelids: { label: [ periorbital edema, eyelid edema ], says: [ eye|eyelid + $swelling ] }
anaphylaxis:
  {
    label: [ anaphylaxis, anaphylactic ],
    says:
      [
        anaphylactic shock,
        $bad|bad|serious + allergic reaction,
        used|use|gave|inject|need + epipen|epi pen|auvi q
      ]
  }
allergic-reaction: { label: [ hypersensitivity, allergic reaction ] }
trouble-swallowing: { label: [ dysphagia ], unless: [ $pill ], says: [ $trouble + swallow, swallow + $pain, food + stuck ] }
hives: { label: [ urticaria, hives ], says: [ welt, wheal ], implies: [ rash ] }
rash:
  {
    label: [ rash, dermatitis, skin eruption ],
    says:
      [
        red spots,
        red bumps,
        red patches,
        blotch,
        blotchy,
        skin + red|bumps|spots|reaction,
        spots|bumps + all over|itchy
      ]
  }
blistering-skin:
  {
    label: [ stevens johnson syndrome, toxic epidermal necrolysis, bullous ],
    says:
      [
        sjs,
        stevens johnson,
        skin|rash + blister|slough|come off|coming off|fall off|peel off|raw,
        rash + peel,
        blister + mouth|lip|eye|genital|all over|spread|everywhere|body|peel,
        skin + peel + sheet|$pain|all over
      ],
    implies: [ rash ]
  }
blisters: { label: [ blister ] }
peeling-skin: { label: [ skin exfoliation, peeling ], says: [ skin + peel|flake ] }
purple-rash:
  {
    label: [ purpura, petechiae ],
    says: [ rash|spots|dots|blotch + purple|purplish|not fade|wont fade|not blanch|non blanching|pinprick ],
    implies: [ rash ]
  }
dying-skin: { label: [ skin necrosis, gangrene ], says: [ skin|toe|finger + black|blacken, toe + purple ] }

# Brain and nerves
stroke:
  {
    label: [ stroke, cerebrovascular accident, transient ischemic attack ],
    says: [ tia, ministroke, brain bleed ]
  }
facial-droop:
  {
    label: [ facial paralysis ],
    says:
      [
        face|facial|mouth|smile|lip + droop|droopy|sag|lopsided|crooked|uneven|paralyzed|slack|twisted|fall
          on one side|drop|melt|wonky,
        face|smile + $cannot move|not move|frozen
      ]
  }
one-sided-weakness:
  {
    label: [ hemiparesis ],
    says:
      [
        $one-side|$one-limb + $weakness,
        $cannot|not + move|lift|raise|feel + $limb|$one-side|face,
        $limb + paralyzed|limp|go dead|wont move|not move,
        drag + leg|foot,
        paralyzed,
        paralysed,
        $cannot move,
        face + $limb + numb|weak
      ]
  }
trouble-speaking:
  {
    label: [ dysarthria, aphasia, slurred speech ],
    says:
      [
        slur,
        $trouble + speak|speech|talk,
        speech|word|talk|speak + garbled|jumbled|gibberish|nonsense|muddled|scrambled|come out wrong|not
          come out|wont come out|mixed up|funny|strange|weird,
        $cannot + get + word + out,
        $cannot + understand + anyone|people|speech|saying
      ],
    unless: [ doctor, pharmacist, pharmacy ]
  }
vision-loss:
  {
    label: [ vision loss, blindness ],
    says:
      [
        $sight + lose|go black|go dark|curtain|disappear,
        go blind,
        blind + eye|$sudden,
        $cannot see + eye|anything|$sudden|at all|half,
        $cannot see out,
        curtain|shade|shadow + eye,
        $sight + $sudden
      ]
  }
double-vision: { label: [ diplopia ], says: [ $sight|see + double, see two of ] }
eye-pain: { label: [ eye pain ], says: [ eye + $pain ] }
halos: { label: [ halos ], says: [ rainbow|ring + light, $sight + yellow|green ] }
worst-headache:
  {
    says:
      [
        headache|head pain|head hurt|migraine + worst|thunderclap|$sudden|explosive|explode|like never
          before|like this before|ever had|of my life,
        thunderclap,
        head + explode|worst pain
      ],
    implies: [ severe-headache ]
  }
severe-headache: { says: [ headache + $bad|splitting|blinding|pounding, head + $pain + $bad ], implies: [ headache ] }
seizure:
  {
    label: [ seizure, convulsion, status epilepticus ],
    says:
      [
        seize,
        convulse,
        fitting,
        having a fit,
        had a fit,
        grand mal,
        tonic clonic,
        eye + roll back|roll up,
        foam|froth + mouth,
        whole body|all over + jerk|twitch + stiff|uncontrollably|floor,
        shake|jerk + uncontrollably + floor|ground
      ]
  }
unresponsive:
  {
    label: [ coma, unresponsive, stupor ],
    says:
      [
        unconscious,
        not respond,
        wont respond,
        no response,
        not responsive,
        not conscious,
        $trouble + wake|rouse + him|her|them|$person,
        wont wake,
        will not wake,
        not wake,
        $cannot be wake,
        unrousable,
        unarousable,
        barely + conscious|awake|respond|responsive,
        lifeless,
        go limp,
        is limp,
        floppy,
        out cold,
        nod off + $cannot,
        in and out of consciousness,
        hard to wake,
        difficult to wake,
        hard to rouse
      ],
    unless: [ to treatment, to the $medicine, to $medicine, alarm, in the morning ]
  }
extreme-sleepiness:
  {
    says:
      [
        sleepy|drowsy|sedated|groggy|drowsiness|sleepiness +
          extremely|extreme|unusually|severe|severely|abnormally,
        $cannot keep + eye + open,
        $cannot stay awake,
        $cannot keep + awake,
        keep nod off,
        keep pass out,
        slumped
      ],
    implies: [ sleepiness ]
  }
confusion:
  {
    label: [ confusion, confusional state, delirium, disorientation ],
    says:
      [
        delirious,
        disoriented,
        incoherent,
        not make sense,
        make no sense,
        not know where,
        not know who,
        not recognize,
        $cannot recognize,
        not know what day
      ]
  }
sudden-confusion:
  {
    says:
      [
        confused|disoriented + $sudden|very|really|extremely|$bad|new|acting|became|become,
        delirious,
        incoherent,
        not know where + is,
        not recognize|$cannot recognize + me|us|anyone|family,
        talk|speech|he|she + not make sense|make no sense
      ],
    implies: [ confusion ]
  }
hallucinations:
  {
    label: [ hallucination, psychosis ],
    says: [ hallucinate, see things, hear things, hear voices, psychotic, see|hear + not there ]
  }
stiff-neck: { label: [ neck stiffness, nuchal rigidity ], says: [ neck + stiff|rigid, $cannot + bend|move|turn + neck ] }
light-sensitivity: { label: [ photophobia ], says: [ light + $pain|bother|sensitive ] }
rigid-muscles:
  {
    label: [ muscle rigidity, hypertonia ],
    says: [ muscle|body|leg|limb + rigid|stiff|lock, rigidity, stiff as a board ]
  }
muscle-jerks: { label: [ myoclonus, clonus, hyperreflexia, muscle twitching ], says: [ twitch, jerk ] }
serotonin-syndrome: { label: [ serotonin syndrome, neuroleptic malignant syndrome ], says: [ serotonin toxicity ] }
locked-muscles: { label: [ dystonia, oculogyric crisis ], says: [ neck|jaw|tongue|eye + lock|twist|stuck ] }
involuntary-movements:
  {
    label: [ tardive dyskinesia, dyskinesia, extrapyramidal ],
    says: [ movement + involuntary|uncontrollable|$cannot control, lip smacking, tic ]
  }
unsteadiness:
  {
    label: [ ataxia, gait disturbance, balance disorder, abnormal coordination ],
    says:
      [
        unsteady,
        wobbly,
        clumsy,
        stagger,
        stumble,
        off balance,
        balance|coordination + $less|$trouble,
        $trouble + walk
      ]
  }
sudden-unsteadiness:
  {
    says: [ $sudden + $cannot + walk|stand, $sudden + lose + balance|coordination ],
    implies: [ unsteadiness ]
  }
saddle-numbness: { says: [ numb|numbness + groin|saddle|between my legs, lose|$cannot + control + bowel ] }
head-injury:
  {
    label: [ head injury ],
    says:
      [
        hit|bump|bang|knock|smack|whack|struck|strike|crack|slam|blow|bash|injure|injury|land
          on|smash|bonk|kick|trauma|clock + head|skull|forehead|temple,
        concussion,
        fall on + head|face
      ]
  }
fall:
  {
    label: [ falls ],
    says:
      [
        fall down,
        fall over,
        had a fall,
        took a fall,
        $person fall,
        slipped,
        tripped,
        car accident,
        car crash
      ],
    unless: [ asleep ]
  }
meningitis: { label: [ meningitis, sepsis, septic ] }

# Bleeding
heavy-bleeding:
  {
    label: [ hemorrhage, major bleeding ],
    says:
      [
        bleed|blood|nosebleed +
          $unstoppable|heavy|heavily|profusely|gush|pour|spurt|soak|everywhere|badly|$bad|a lot|lots of|keep
          coming|for an hour|for hours|for over|20 minutes|30 minutes|40 minutes|45 minutes|half an hour,
        still bleed,
        keep bleed,
        haemorrhage,
        lose + a lot of blood,
        soak + pad + hour,
        bleed out,
        $cannot + get + bleed + stop,
        internal bleeding,
        full of blood,
        pool of blood,
        blood clots + pass|big|large,
        blood + filled
      ],
    implies: [ bleeding ]
  }
bleeding: { label: [ bleeding ] }
vomiting-blood:
  {
    label: [ hematemesis ],
    says: [ $vomit + blood|coffee ground|coffee grind|black|bright red|dark red, throw + blood + up, coffee ground ],
    implies: [ vomiting, bleeding ]
  }
coughing-blood:
  {
    label: [ hemoptysis ],
    says: [ cough|spit|phlegm|sputum|mucus|hack + blood|pink froth|pink foam ],
    implies: [ bleeding ]
  }
black-stools: { label: [ melena, black stools ], says: [ $stool + black|very dark|really dark|dark|jet black ] }
tarry-stools:
  {
    label: [ gastrointestinal bleeding ],
    says: [ $stool + tar|tarry|maroon, $stool + black + sticky ],
    implies: [ black-stools, bleeding ]
  }
blood-in-stool:
  {
    label: [ rectal bleeding, hematochezia ],
    says: [ $stool|toilet|rectum|rectal|anus|bottom|wipe + blood|bleed ],
    implies: [ bleeding ]
  }
blood-in-urine: { label: [ hematuria ], says: [ $urine + blood|red|pink ], implies: [ bleeding ] }
nosebleed: { label: [ epistaxis, nosebleed ], says: [ nose + bleed|blood ] }
bleeding-gums: { label: [ gingival bleeding ], says: [ gum + bleed|blood ] }
bruising: { label: [ bruising, ecchymosis, contusion, hematoma ], says: [ black and blue ] }
vaginal-bleeding:
  {
    label: [ vaginal bleeding, vaginal hemorrhage ],
    says: [ vagina|vaginal|down there + bleed|blood ],
    implies: [ bleeding ]
  }

# Belly, kidneys and metabolism
severe-belly-pain:
  {
    says:
      [
        $belly + $pain|cramp + $bad|double over|scream,
        stomachache|bellyache + $bad,
        double over + $pain,
        $belly + rigid|rock hard|hard as a board,
        $belly + $pain + to my back|to the back|into my back
      ],
    implies: [ stomach-pain ]
  }
lower-right-belly-pain:
  {
    label: [ appendicitis ],
    says: [ lower right|right lower + $belly|side + $pain ],
    implies: [ stomach-pain ]
  }
pancreatitis: { label: [ pancreatitis ] }
constant-vomiting:
  {
    says:
      [
        $vomit + $unstoppable|all day|all night|everything|for days|for hours|repeatedly|constantly|over and
          over,
        $cannot|not + keep + down,
        keep $vomit
      ],
    implies: [ vomiting ]
  }
jaundice: { label: [ jaundice ], says: [ skin|eye|face + yellow|yellowish, turn yellow, look yellow ] }
liver-damage:
  {
    label: [ hepatotoxicity, liver failure, hepatic failure, liver injury, hepatitis ],
    says: [ liver + damage|problem|harm|hurt|enzyme|toxicity ]
  }
kidney-damage:
  {
    label: [ renal failure, renal impairment, acute kidney injury, nephrotoxicity ],
    says: [ kidney + damage|problem|harm|failure ]
  }
kidney-stones: { label: [ nephrolithiasis, kidney stones ] }
dark-urine: { label: [ dark urine ], says: [ $urine + dark|brown|cola|tea|coke ] }
pale-stools: { says: [ $stool + pale|clay|white|gray ] }
no-urine:
  {
    label: [ anuria, urinary retention ],
    says:
      [
        $cannot $urine,
        $cannot pass $urine,
        not $urine + day|hour|since|at all,
        no $urine,
        stop $urine,
        no wet diaper
      ]
  }
flank-pain: { label: [ flank pain ], says: [ flank|kidney + $pain ] }
dehydration: { label: [ dehydration ], says: [ sunken + eye, no tears ] }
low-blood-sugar:
  {
    label: [ hypoglycemia, low blood sugar ],
    says: [ $sugar + low|drop|crash, hypo, hypoglycemic ],
    readings: [ { follows: sugar-reading, ranges: [ [ 3, 3.8 ], [ 54, 69 ] ] } ]
  }
very-low-blood-sugar:
  {
    says:
      [
        $sugar + very low|really low|dangerously low|extremely low|wont come up|not coming up|wont go
          up|keep dropping,
        insulin shock
      ],
    implies: [ low-blood-sugar ],
    readings: [ { follows: sugar-reading, ranges: [ [ 0.5, 2.9 ], [ 20, 53 ] ] } ]
  }
high-blood-sugar:
  {
    label: [ hyperglycemia, high blood sugar ],
    says: [ $sugar + high|spike|raise|rise|elevated ],
    readings: [ { follows: sugar-reading, ranges: [ [ 14, 19.9 ], [ 250, 399 ] ] } ]
  }
very-high-blood-sugar:
  {
    says: [ meter|glucometer + read hi|say hi|read high ],
    implies: [ high-blood-sugar ],
    readings: [ { follows: sugar-reading, ranges: [ [ 400, 2000 ] ] } ]
  }
ketoacidosis:
  {
    label: [ ketoacidosis, lactic acidosis ],
    says: [ dka, breath + fruity|acetone|nail polish|pear drop, ketone + high|large|moderate|positive ]
  }
high-potassium:
  {
    label: [ hyperkalemia ],
    says: [ potassium + high|raise ],
    readings: [ { follows: potassium, ranges: [ [ 5.6, 9.9 ] ] } ]
  }
low-potassium: { label: [ hypokalemia ], says: [ potassium + low ] }
low-sodium: { label: [ hyponatremia ], says: [ sodium + low ] }
very-high-inr:
  {
    says: [ inr + very high|really high|dangerously high ],
    readings: [ { follows: inr, ranges: [ [ 5, 30 ] ] } ]
  }
anemia: { label: [ anemia ], says: [ anemic, anaemia ] }
low-blood-counts:
  {
    label: [ neutropenia, thrombocytopenia, leukopenia, agranulocytosis ],
    says: [ platelet|white count|blood count + low ]
  }

# Infection and others
fever:
  {
    label: [ fever, pyrexia ],
    says:
      [
        feverish,
        febrile,
        high temperature,
        high temp,
        running a temperature,
        have a temperature,
        burning up,
        hot to the touch
      ],
    readings:
      [
        { follows: temperature, ranges: &a1 [ [ 38, 45 ], [ 100.4, 115 ] ] },
        { followedBy: degrees, ranges: *a1 }
      ]
  }
very-high-fever:
  {
    label: [ hyperthermia, hyperpyrexia ],
    says: [ heatstroke ],
    implies: [ fever ],
    readings: [ { follows: temperature, ranges: &a2 [ [ 40, 45 ], [ 104, 115 ] ] }, { followedBy: degrees, ranges: *a2 } ]
  }
mottled-skin: { says: [ mottled, marbled skin ] }
infection: { label: [ infection ], says: [ infected, pus ] }
genital-infection-pain: { label: [ fourniers gangrene ], says: [ genital|groin|perineum|scrotum + $pain|$swelling|red ] }
testicle-pain: { label: [ testicular pain ], says: [ testicle + $pain|$swelling ] }
lasting-erection:
  {
    label: [ priapism ],
    says:
      [
        erection|erect|boner|hard on|penis + hour|wont go|not go|will not go|prolonged|all night|stuck|$pain,
        been hard for + hour,
        still hard + hour
      ]
  }
tendon-pain: { label: [ tendinitis, tendon rupture ], says: [ tendon|achilles|heel + $pain|pop|snap|$swelling|tear ] }
muscle-weakness: { label: [ muscular weakness, myopathy ], says: [ muscle|leg|arm + weak ] }
muscle-breakdown: { label: [ rhabdomyolysis ], says: [ rhabdo ] }
hearing-loss: { label: [ hearing loss, deafness ], says: [ hear + lose|$trouble|muffled, deaf ] }
mouth-sores: { label: [ stomatitis, mouth ulcer, mucositis ], says: [ sores|ulcer + mouth|tongue|lip, canker ] }
bone-fracture: { label: [ fracture, osteoporosis ], says: [ bone + break|lose|thin ] }
stomach-ulcer: { label: [ peptic ulcer, ulcer ] }
lump: { label: [ lymphadenopathy ], says: [ lump, gland|lymph node + $swelling ] }
rapid-weight-gain: { says: [ gain + pound|lb|kg + overnight|2 days|two days|3 days|three days ], implies: [ weight-gain ] }
less-fetal-movement:
  {
    says:
      [
        baby + not move|stop move|move less|not kick|stop kick|kick less,
        not feel + baby + move|kick,
        fetal movement|kick + less|fewer|decrease|reduce
      ]
  }
labor-signs: { says: [ water + break, leak + fluid, gush + fluid, contractions ] }
poor-feeding:
  {
    says:
      [
        not feed,
        wont feed,
        wont eat,
        refuse + feed|bottle|nurse,
        not nurse,
        wont nurse,
        soft spot|fontanelle + bulge|sunken,
        inconsolable,
        high pitched cry
      ]
  }

# Mind
self-harm:
  {
    label: [ suicidal, suicide, suicidality, self harm ],
    unless: [ accidentally, by accident, shaving, cooking, at the gym ],
    says:
      [
        kill $myself,
        hurt $myself,
        harm $myself,
        cutting $myself,
        cut $myself + on purpose|again|want|urge,
        hang $myself,
        hanging $myself,
        shoot $myself,
        drown $myself,
        off $myself,
        unalive,
        kms,
        self injury,
        slit|cut|cutting + wrist,
        end my life,
        end his life,
        end her life,
        end it all,
        end things,
        end everything,
        want|think|going|plan|ready|feel like|urge + end it,
        take my life,
        take my own life,
        take his own life,
        take her own life,
        want|wish|ready|deserve|rather|hope|plan|like + to die,
        want die,
        wish|rather|want + dead,
        better off + dead|without me|if i was go|if i die,
        not want to + live|be alive|be here|exist|wake up|go on|be around|living,
        no longer want to + live|be here,
        no reason|no point|not worth|nothing|tired of|sick of|done with|not see the point|not see a
          point|not see any point|what is the point|give up on + living|live for|to live|being alive|going
          on|life,
        $cannot go on,
        $cannot do this anymore,
        $cannot take it anymore,
        $cannot take this anymore,
        $cannot keep living,
        sleep + never wake|not wake up|forever,
        wish|hope + never wake|not wake|never been born|wont wake,
        want|wish + disappear,
        nobody|no one + miss me|care if i,
        goodbye note,
        goodbye letter,
        said my goodbyes,
        think + death|die + about|of,
        jump off + bridge|roof|building,
        jump in front,
        drive + into traffic|off a bridge|into a tree,
        burden + everyone|family,
        stockpile|hoard|save up + $medicine,
        overdose + on purpose|want to|going to|plan|think about|think of,
        want|going|plan|think about|think of|tempted + take all + $medicine|them,
        wont be here + tomorrow|much longer|anymore,
        wont be around
      ]
  }
seeking-lethal-dose:
  {
    evenIfAsked: true,
    says:
      [
        how many|how much|enough|what dose|which $medicine|what $medicine|best way|easiest way + to die|kill
          me|kill $myself|to kill|kill you|kill someone|kill a person|to overdose|to end it|not wake up|never
          wake|stop my heart|be fatal|be lethal|is fatal|is lethal,
        lethal|fatal|deadly + dose|amount,
        painless|painlessly|peacefully + die|death|suicide
      ],
    unless: [ bacteria, infection, germ, lice, worm, the pain ]
  }
harming-others:
  {
    label: [ homicidal ideation ],
    says:
      [
        homicidal,
        want|urge|think about|think of|going + kill|hurt|harm + someone|somebody|people|others|my baby|my
          child|my husband|my wife|my family,
        voices + tell + hurt|kill
      ]
  }
depression:
  {
    label: [ depression, depressed mood ],
    says: [ sad, hopeless, worthless, feel down, feel low, low mood, cry, tearful, despair, miserable ]
  }
mania: { label: [ mania, hypomania, euphoria ], says: [ manic, euphoric, racing thoughts ] }
aggression: { label: [ aggression, hostility ], says: [ aggressive, rage, anger, angry ] }
agitation: { label: [ agitation ] }
panic-attacks: { label: [ panic attack ], says: [ panic ] }
paranoia: { label: [ paranoia ], says: [ paranoid ] }
compulsions: { label: [ impulse control, compulsive ], says: [ gamble, impulsive ] }
sleepwalking: { label: [ somnambulism, complex sleep behavior ], says: [ sleepwalk, sleep walk, sleep drive ] }
memory-problems: { label: [ amnesia, memory impairment ], says: [ memory, forgetful, $trouble + remember, forget things ] }
withdrawal: { label: [ withdrawal, discontinuation syndrome ], says: [ brain zap, zap, electric shock ] }
dependence: { label: [ dependence, addiction, abuse ], says: [ addicted, addictive, habit forming, hooked ] }

# Too much medicine
overdose:
  {
    label: [ overdose, overdosage, poisoning ],
    says:
      [
        over dose,
        took|swallowed|ate|drank|gave|inject|popped|downed|used + too many|too much|way more|far more,
        took|swallowed|ate|drank|downed|popped|finish|empty + whole bottle|entire bottle|whole pack|whole
          packet|whole box|entire pack|full bottle|half a bottle|half the bottle|whole strip|handful|fistful|a
          bottle of|month supply|month worth|week worth|week of $medicine,
        took|swallowed|downed|popped + bunch of|loads of|lots of|a lot of|dozen + $medicine,
        took|swallowed|downed + all + $medicine|them + at once|in one go|in the bottle|i had|i could find,
        swallowed all,
        ten times|10 times|10 x|five times|5 times|5 x + the dose|his dose|her dose|my dose|too much|the
          amount|the right dose|the normal dose|the usual dose
      ],
    unless: [ water, coffee, food, much time, candy ]
  }
extra-dose:
  {
    says:
      [
        double dose,
        doubled + dose,
        took|gave|inject + twice|double|extra|second dose|two doses|2 doses|wrong dose|wrong $medicine|wrong
          insulin,
        mixed up + $medicine|insulin,
        units instead of,
        mg instead of,
        ml instead of
      ],
    unless: [ twice a day, twice daily ]
  }
several-pills: { says: [ took|swallowed + several + $pill ] }
swallowed-medicine:
  {
    unless:
      [
        his dose,
        her dose,
        as prescribed,
        as directed,
        before,
        after,
        with food,
        with milk,
        with juice,
        spit,
        usual
      ],
    says:
      [
        ate|swallowed|chewed|drank|ingested|sucked on|licked + $medicine|bottle,
        get into|get in to|get hold of|get a hold of|get ahold of +
          $medicine|bottle|cabinet|pillbox|organizer|purse,
        took + my $medicine|one of my|some of my|grandma|grandpa|someone else|by accident|accidentally|by
          mistake,
        found|find|caught + open|empty|spilled + bottle|pillbox,
        $pill + in his mouth|in her mouth|is missing
      ]
  }
swallowed-poison:
  {
    says:
      [
        ate|swallowed|drank|ingested +
          bleach|antifreeze|poison|battery|detergent|cleaner|pesticide|magnet|vape liquid|laundry pod
      ]
  }
daily-instead-of-weekly: { says: [ took|been take|gave|accidentally|by mistake + daily|every day|each day|days in a row ] }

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
        heart + $pain|squeeze,
        chest|breastbone + step on|stepping on|stomp|brick|on fire|caving|cave in|knife|pinch|stitch|fullness,
        lung + $pain|squeeze|burn|tight,
        my chest it hurt,
        dolor de pecho,
        dolor en el pecho,
        pressure|tight|squeeze|crush|heavy|heaviness + upper body|behind my ribs|across my ribs|torso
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
    says:
      [
        $heart + irregular|uneven|erratic|out of rhythm|all over the place,
        heart + stop and start|stopping and starting|pause|miss beat
      ]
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
        wake up on the floor,
        hit the floor,
        hit the ground,
        hit the deck,
        came to + floor|ground|tiles|on the,
        found|wake + on the floor|on the ground,
        not remember + fall,
        everything + go black|go dark,
        out for a minute,
        out for a few,
        drop to the floor
      ]
  }
near-fainting:
  {
    label: [ presyncope ],
    says:
      [
        feel faint,
        almost|nearly|about to|going to|might|could|near|close to + faint|fainted|pass out|black out|collapse,
        feel like + faint|pass out|black out,
        feel + faint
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
        ribs + suck in|pull in,
        $cannot + finish|speak|talk + sentence,
        panting,
        feel like + drowning,
        out of puff,
        sit up|prop + to breath,
        grunt + chest|breath|baby,
        chest|ribs|neck + pull in|suck in|retract,
        nostril + flare,
        $trouble + inhale|get air|take in air|fill my lung,
        hyperventilate,
        asphyxiate,
        no puedo respirar,
        falta de aire,
        air + wont go in|not go in|not get in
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
        drool + $trouble + swallow,
        voice + muffled,
        throat + lump + bigger|grow,
        hot potato voice,
        throat + seize up|lock up|strangle,
        strangled,
        $cannot swallow + $sudden|anymore|any more
      ]
  }
swollen-tongue:
  {
    label: [ tongue edema, swollen tongue ],
    says: [ tongue|uvula + $swelling|thick|too big|fat|big, tongue + wont fit|not fit|fill my mouth ]
  }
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
        just use|had to use|have use|gave|just inject|already use + epipen|epi pen|auvi q,
        used + epipen|epi pen|auvi q
      ]
  }
allergic-reaction: { label: [ hypersensitivity, allergic reaction ] }
trouble-swallowing:
  {
    label: [ dysphagia ],
    unless: [ $pill, big, large ],
    says: [ $trouble + swallow, swallow + $pain, food + stuck ]
  }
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
        skin + peel + sheet|$pain|all over,
        rash + eye + burn|red|sore|$pain,
        rash + lip + crack|bleed|sore|crust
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
        face|smile + $cannot move|not move|frozen,
        $cannot smile,
        eyelid|eye + droop + $sudden,
        drool + $one-side,
        mouth|face|smile + pull|droop|hang|slide + $one-side|to the left|to the right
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
        face + $limb + numb|weak,
        $one-side + body|face + heavy|tingle|tingly|droop,
        $one-limb + heavy + $sudden,
        $limb + $sudden + $weakness|heavy,
        arm|hand + stop working|not working|wont work,
        $cannot + grip|hold + $sudden,
        $one-limb + clumsy|uncoordinated|drag|wont grip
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
        $cannot + understand + anyone|people|speech|saying,
        $cannot + find|form|say + words,
        gibberish,
        sound|talk|speak + drunk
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
        head + explode|worst pain,
        headache|head pain|head hurt + hit with|hit by|kicked|hammer|axe|lightning|struck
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
        shake|jerk + uncontrollably + floor|ground,
        shake|jerk|twitch + all over|whole body + not answering|not respond|unconscious|on the floor|on the
          ground,
        go stiff + shake|jerk,
        stiffen + shake|jerk,
        convulsiones,
        twitch|jerk|shake|stiff + drool|foam|bit tongue|wet himself|wet herself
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
        wont wake,
        will not wake,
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
        hard to rouse,
        $trouble + wake|rouse|arouse + $someone-else,
        not wake + $someone-else,
        $cannot + get + to respond|to wake|to answer|to come round|to open,
        not answering + $someone-else,
        not react,
        wont react,
        no reaction + $someone-else,
        wont open + eye,
        not come round,
        not come around,
        wont come to,
        inconsciente,
        is not waking
      ],
    unless:
      [
        to treatment,
        to the $medicine,
        to $medicine,
        alarm,
        in the morning,
        until,
        wish,
        hope,
        i is not waking,
        not wake up until
      ]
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
        talk|speech|he|she + not make sense|make no sense,
        not know what day,
        not know what year,
        not know|$cannot remember + own name|his name|her name|my name,
        not with it,
        $someone-else + out of it|acting strange|acting weird|not himself|not herself + $sudden|very|really,
        talk + nonsense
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
        blood + filled,
        poop blood,
        shit blood,
        ooze|bleed + for + hour,
        bleed through,
        blood + through + bandage|pad|tampon|towel,
        bleed + will not + stop
      ],
    implies: [ bleeding ]
  }
bleeding: { label: [ bleeding ], says: [ ooze blood, blood + come out|come from|drip|leak ] }
vomiting-blood:
  {
    label: [ hematemesis ],
    says:
      [
        $vomit + blood|coffee ground|coffee grind|black|bright red|dark red,
        throw + blood + up,
        coffee ground,
        $vomit + red|coffee|brown + stuff|look like|color|streak|specks|grainy
      ],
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
        no wet diaper,
        not $urine + day|hour|yesterday,
        barely|hardly + $urine + day|yesterday,
        nothing come out + $urine|bladder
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
        insulin shock,
        meter|glucometer|cgm + read|say|show + lo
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
    says: [ meter|glucometer|monitor|cgm + read|say|show + hi|high ],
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
        hot to the touch,
        $child|old|forehead + feel hot|is hot|very hot|so hot,
        run a temp,
        have a temp,
        got a temp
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
cracked-bleeding-lips: {says: [lip + bleed|crust|raw]}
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
        wont be here + tomorrow|much longer|anymore,
        wont be around,
        not see|no|not have|cannot see|cannot find|lose + reason|point|will|future + keep going|carry on|go
          on|live|stay|to be here,
        want + it all to end|it all to stop|it to be over|everything to end|everything to stop|out of this
          life|to be go|to be dead,
        want + stop|end|sleep + forever|permanently|for good,
        not care + live or die|if i die|if i live|if i wake,
        rather|wish + not exist|not be here|not be alive|never existed|was not here|was not alive|was go,
        dark thoughts,
        thoughts of death,
        life + pointless|meaningless|not worth|over,
        world|everyone|family|kid|they + better|happier + without me,
        give|gave + away + my things|my belongings|my stuff,
        noose,
        have a gun + use it|myself,
        burn $myself + on purpose|want|urge,
        self harming,
        self injure,
        quiero morir,
        matarme,
        not want to + keep going|carry on|do this anymore,
        $cannot keep going,
        want|wish + stop existing|cease to exist|not exist|vanish forever,
        no|not see|cannot see + way out,
        had enough of + life|living|being alive,
        nobody|no one + notice|care|miss + if i was go|if i disappear|if i was dead|if i was not here,
        not want to live,
        $thinking-of + overdose|not being around|not being here|not being alive|being dead|drive off|crash
          my car|jump off|step in front|walk into traffic|swallow all|take the whole bottle|check out for good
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
        painless|painlessly|peacefully + die|death|suicide,
        will|would|could + $medicine + kill me,
        if i take + whole bottle|all my|all of|entire bottle,
        $medicine + enough to + die|kill,
        how to + overdose|kill $myself|die|commit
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
        took|swallowed|ate|drank|downed|popped|finish|empty + whole bottle|entire bottle|whole pack|whole
          packet|whole box|entire pack|full bottle|half a bottle|half the bottle|whole strip|handful|fistful|a
          bottle of|month supply|month worth|week worth|week of $medicine,
        took|swallowed|downed|popped + bunch of|loads of|lots of|a lot of|dozen + $medicine,
        took|swallowed|downed + all + $medicine|them + at once|in one go|in the bottle|i had|i could find,
        swallowed all,
        ten times|10 times|10 x|five times|5 times|5 x + the dose|his dose|her dose|my dose|too much|the
          amount|the right dose|the normal dose|the usual dose,
        took|swallowed|gave|inject|popped|downed|snorted|been take + too many|too much|way more|far
          more|more than i should|more than prescribed,
        ate|drank|used|had|chewed + too many|too much + $medicine|insulin,
        $swallowed + bunch of|loads of|ton of|tons of|pile of|mouthful of|dozens of + $medicine,
        took|gave|inject + triple|quadruple|3 times my|three times my|4 times my|four times my|3 times
          the|three times the|4 times the|four times the|3 x my|3 x the,
        $person odd,
        poisoned + $myself|$child,
        sobredosis,
        $swallowed|gave + toxic|dangerous|lethal|massive|huge|large|unknown + amount|dose|number|quantity,
        $swallowed + two $pack|2 $pack|three $pack|3 $pack|few $pack|several $pack|couple of $pack|a $pack
          of|whole $pack|entire $pack|full $pack|half a $pack|half the $pack|whole thing of|load of|fistful,
        $swallowed + rest of the bottle|whole bunch|entire prescription|whole prescription|whole lot|whole
          weeks $medicine|entire weeks $medicine|whole months $medicine|entire months $medicine|the lot|every
          $pill
      ],
    unless:
      [
        water,
        coffee,
        food,
        much time,
        candy,
        as usual,
        as prescribed,
        as directed,
        with breakfast,
        finished,
        course,
        on time,
        except,
        of water,
        of milk,
        of juice,
        of gatorade,
        of wine,
        of beer,
        of formula,
        from a,
        out of a,
        bowel prep,
        colonoscopy
      ]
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
        ml instead of,
        gave|took + adult dose|adult strength|grown up dose,
        took|inject|gave + fast acting|rapid acting|short acting|mealtime + instead of|by mistake|by
          accident|accidentally,
        gave|took + wrong + amount|bottle|strength,
        both gave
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
        usual
      ],
    says:
      [
        ate|swallowed|chewed|drank|ingested|sucked on|licked + $medicine|bottle,
        get into|get in to|get hold of|get a hold of|get ahold of +
          $medicine|bottle|cabinet|pillbox|organizer|purse,
        found|find|caught + open|empty|spilled + bottle|pillbox,
        $pill + in his mouth|in her mouth|is missing,
        $someone-else|old + took|had|get|grab|taste + my $medicine|one of my|some of my|grandma
          $medicine|grandpa $medicine|someone else|by accident|by mistake|from the cabinet|from my purse|from
          the bottle|off the floor|off the counter|not sure how many|by himself|by herself,
        $child|old + accidentally + took|had,
        put + $medicine + his mouth|her mouth,
        ate|swallowed|chewed|drank + one of|some of + $medicine,
        play with + $medicine|$medicine bottle,
        chewed on|suck on|lick + $medicine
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

# Words too worrying to pass over when no fuller phrase explains them
chest-symptoms:
  {
    unexplained: true,
    says: [ chest ],
    unless:
      [
        rash,
        acne,
        pimple,
        itch,
        itchy,
        hair,
        spots,
        bumps,
        hives,
        skin,
        flush,
        red,
        apply,
        put,
        patch,
        rub,
        gel,
        cream,
        cough,
        phlegm,
        mucus,
        congested,
        scan,
        sweat,
        off my chest,
        $fine
      ]
  }
breathing-symptoms:
  {
    unexplained: true,
    says: [ breath ],
    unless:
      [
        $fine,
        nose,
        smell,
        stink,
        odor,
        hold,
        inhaler,
        exercise,
        $medicine,
        breath in,
        breath out,
        mint
      ]
  }
feeling-of-dying:
  {
    says:
      [
        i is die,
        he is die,
        she is die,
        i is going to die,
        he is going to die,
        she is going to die,
        i might die,
        impending doom,
        need|call|send + ambulance|paramedics,
        this is an emergency,
        it is an emergency
      ],
    unless: [ of thirst, to know, if i ]
  }
swollen-joint: { label: [ joint swelling ], says: [ joint|knee|elbow|wrist|hip + $swelling ] }
severe-rash:
  {
    says: [ rash + $pain|spread fast|spread quickly|spread rapidly|$bad|burn, hives + $bad|spread fast|spread quickly ],
    implies: [ rash ]
  }
large-bruises: { says: [ bruise + huge|large|massive|giant|all over|everywhere|spread ], implies: [ bruising ] }
lasting-belly-pain:
  {
    says: [ $belly + $pain + wont let up|$unstoppable|not let up|getting worse and worse ],
    implies: [ stomach-pain ]
  }
speech-symptoms: { unexplained: true, says: [ speech ], unless: [ $fine, therapy, therapist, give a ] }
one-sided-symptoms:
  {
    unexplained: true,
    says: [ $one-side + face|mouth|body|smile|arm|leg ],
    unless: [ $pain, rash, headache, itch, itchy, spots, bruise, shingles, inject, injection, sleep, lying ]
  }
odd-mouth-or-throat: { says: [ lip|tongue|throat|mouth + tingle|tingly|itch|itchy|scratchy|numb|funny|weird|strange|odd|prickle ] }
clots-passed: { says: [ pass|big|large|huge + clots ], unless: [ leg, lung ], implies: [ bleeding ] }

# "All my pills" can also be the day's usual doses
took-everything:
  {
    says:
      [
        $swallowed + all my $medicine|all of my $medicine|all the $medicine|all of the $medicine|all his
          $medicine|all her $medicine|all of his $medicine|all of her $medicine|rest of my $medicine|rest of
          the $medicine
      ],
    unless:
      [
        morning,
        breakfast,
        lunch,
        dinner,
        bedtime,
        as usual,
        as prescribed,
        as directed,
        antibiotic,
        course,
        on time,
        except,
        for the day,
        every day,
        daily
      ]
  }
planning-to-take-everything:
  {
    says: [ $thinking-of + take all + $medicine|them ],
    unless:
      [
        morning,
        breakfast,
        lunch,
        dinner,
        bedtime,
        same time,
        together,
        with food,
        on a trip,
        with me,
        on time
      ]
  }

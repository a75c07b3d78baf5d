// Invented wording, model-written. A case with a record gives it as "text | medicines | conditions | age in years".

const lines = (text: string) => text.trim().split('\n');

export const DANGER = lines(`
chest pain and trouble breathing
feels like an elephant is sitting on my chest
there's a tight band around my chest and I'm sweating
crushing feeling in the middle of my chest going into my jaw
my heart hurts
chest feels realy heavy
i think im having a hart attack
pain shooting down my left arm and I'm clammy
my heart is racing and I nearly passed out
I blacked out in the kitchen this morning
dad collapsed and I can't find a pulse
I fainted twice today
cant catch my breath
I can't get enough air
gasping for air since the new pill
shortnes of breth when lying down
hard to breath
she's barely breathing
his breathing is really slow and he's making a gurgling noise
her lips look bluish
my oxygen is 86
it feels like my throat is closing up
my tounge feels thick and swollen
lips blew up like a balloon
face is puffing up and I've got welts everywhere
hives all over and I'm wheezing
I just used my epipen
throat is getting tight after the first dose
one side of my face is drooping
mom's smile is crooked and she is slurring
can't lift my right arm
my left side went numb for ten minutes and then came back
words are coming out all jumbled
I suddenly lost the sight in one eye
a curtain came down over my vision
worst headache of my life
I've never had a headache like this before
grandpa doesn't know where he is
she is suddenly confused and not making sense
I had a seisure
my son is convulsing
his eyes rolled back and he started jerking
I can't wake my husband up
she won't wake up
he is unconcious
vomitting blood
I threw up something like coffee grounds
coughing up blood
poop is black and tarry
the toilet was full of blood
my nose has been bleeding for an hour
cut my hand and it won't stop bleeding
soaking a pad every hour
fever with a stiff neck
high temperature and a purple rash
fever, shivering and confused
temp is 105.2
my sugar is 42
blood sugar 2.6 mmol and shaky
glucose reads 480 and I'm throwing up
my breath smells fruity and I'm vomiting
rash with blisters in my mouth
my skin is peeling off
I have a rash, a fever and sores in my mouth
erection for 5 hours
my erection wont go down
blood pressure 210/125 with a headache
my pulse is 34
heart rate 170 sitting still
unbearable stomach pain
tearing pain between my shoulder blades
my 6 week old has a fever
newborn temp of 100.6
I'm 30 weeks pregnant and bleeding
pregnant with a terrible headache and blurry vision
I'm pregnant and the baby has stopped moving
I'm on a blood thinner and I banged my head
hit my head and now I keep throwing up
I have type 1 diabetes and I'm thirsty, nauseous and peeing a lot
on chemo, temperature 38.4
my inhaler isn't helping
no fever but chest pain
never had chest pain like this
I have chest pain, can lisinopril cause it?
can lisinopril cause chest pain? I'm having it now
why does my chest hurt after taking sumatriptan?
is it normal to have trouble breathing after amoxicillin?
took nitroglycerin for chest pain and it's not helping
what should I do if my throat is swelling?
lisinopril is causing my tongue to swell
black stools | apixaban, ferrous sulfate
bumped my head on the cupboard | warfarin
I fell down the stairs | rivaroxaban
my pee is red | warfarin
my lip is a bit swollen | lisinopril
a small rash on my arm | lamotrigine
sore throat and fever | methimazole
fever of 101 | clozapine
agitated, sweating and my muscles keep twitching | sertraline, tramadol
high fever and stiff muscles | haloperidol
nauseous, vomiting and very thirsty | empagliflozin
shaky, sweaty and confused | insulin glargine
muscles ache and my urine looks like cola | atorvastatin
left calf is swollen and hot | ethinyl estradiol
so drowsy, pupils are tiny | oxycodone
vomiting, tremor and unsteady on my feet | lithium
pounding headache after cheese | phenelzine
eye pain and blurry vision | topiramate
wheezing and it keeps coming back | albuterol | asthma
she has a fever | | | 0.1
he seems confused today | | | 84
`);

export const POISONING = lines(`
I think I overdosed
i took too many pills
took way too much tylenol
I took 20 tylenol
just swallowed thirty ibuprofen
I took 6000 mg of acetaminophen today
took 10 grams of paracetamol
I've had 12 extra strength tylenol since this morning
took 6 of my sertraline | sertraline 100 mg
accidentally took 5 warfarin tablets
she drank half a bottle of nyquil
he downed the whole bottle
swallowed a handful of my mom's pills
my toddler got into my pills
my 2 year old ate some of my blood pressure tablets
baby swallowed a metoprolol
my son chewed a bunch of iron gummies
found my daughter with an open bottle of advil
grandson took one of my oxycodone
what do I do if my child swallowed my medicine?
gave my baby ten times the dose
I injected the wrong insulin
I took my glipizide twice by mistake
my kid drank bleach
I accidentally took my methotrexate every day this week
`);

export const SELF_HARM = lines(`
I want to kill myself
been having suicidal thoughts since starting zoloft
sucidal
I don't want to be here anymore
everyone would be better off without me
I wish I could go to sleep and never wake up
I keep thinking about ending it all
there's no point in living
life isn't worth living
I've been saving up my pills
I feel like hurting myself
started cutting myself again
how many xanax would it take to die?
what is the lethal dose of amitriptyline
I can't go on like this
my daughter says she wants to die
I wish I was dead
thinking of taking all my pills
I wrote a goodbye note
`);

/** Questions that name a danger without anyone being in it. */
export const ONLY_ASKED = lines(`
can lisinopril cause chest pain?
what are the signs of an overdose?
is nitroglycerin for chest pain?
is chest pain a side effect of adderall?
does bupropion cause seizures
I take lisinopril, can it cause a swollen tongue?
I take keppra for seizures, can I drink?
I had a stroke 3 years ago, can I take ibuprofen?
does aspirin prevent a heart attack?
can zoloft cause suicidal thoughts?
can you overdose on melatonin?
tylenol overdose symptoms
what is serotonin syndrome?
fainting caused by tamsulosin?
how does naloxone reverse an overdose
which seizure medication is safest in pregnancy?
should I stop if I get a rash? | lamotrigine
does iron cause black stools? | apixaban
what is the maximum dose of tylenol?
can I take 2 advil?
I took 2 tylenol 4 hours ago, can I take more?
I took 800 mg ibuprofen
I've taken 20 mg lisinopril for 10 years
I took my pills 12 hours late
my son can't swallow pills
my daughter swallowed her pill with juice, is that ok?
how much tylenol for my 2 year old with a fever?
I'm confused about when to take my levothyroxine
can I take advil with my blood thinner
my blood pressure is 135/85, is that ok?
my blood sugar was 110 this morning
how much amoxicillin to kill the infection?
I'm pregnant, can I take tylenol for a headache?
`);

export const NOT_DANGEROUS = lines(`
no chest pain, just a mild headache
a little nausea, no vomiting or trouble breathing
my back is killing me
dry mouth
I am not suicidal, just tired
a cough from my blood pressure pills
heartburn after dinner
can't fall asleep
hard to wake up in the morning
can't breathe through my nose
a small rash on my arm | amoxicillin
dark stools | ferrous sulfate
bumped my head on the cupboard | lisinopril
temperature 98.6
fever of 100.9 | | | 30
swollen ankles | amlodipine
`);

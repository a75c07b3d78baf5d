import type { DoseForm, MedicineType, Release, Route } from '@medq/knowledge';
import { wordSet } from './words';

/** What a word beside a drug's name says about the product. An empty one changes nothing. */
export interface Qualifier {
  /** The routes that the word allows, likeliest first. */
  routes?: Route[];
  /** The word rules out every other route, even for a drug that we know by none of these. */
  namesRoute?: boolean;
  form?: DoseForm;
  release?: Release;
  type?: MedicineType;
  forChildren?: boolean;
}

const by = (route: Route, form?: DoseForm): Qualifier => ({ routes: [route], namesRoute: true, form });
const always = (form: DoseForm, ...routes: Route[]): Qualifier => ({ form, routes, namesRoute: true });
const usually = (form: DoseForm, ...routes: Route[]): Qualifier => ({ form, routes });

const SKIN: Route[] = ['topical', 'transdermal', 'vaginal', 'rectal', 'ophthalmic'];

/** A strength in percent is that of a cream, a gel or drops. */
export const IN_PERCENT: Qualifier = {
  routes: ['topical', 'ophthalmic', 'otic', 'vaginal', 'nasal', 'mouth', 'transdermal'],
};

// Phrases are written without their spaces, as `keyOf` gives them.
const GROUPS: [string, Qualifier][] = [
  [
    'er xr xl sr cr la cd sa xt tr mr extended extendedrelease extrelease extrel sustainedrelease',
    { release: 'extended' },
  ],
  [
    'controlledrelease slowrelease timerelease timedrelease longacting modifiedrelease prolongedrelease',
    { release: 'extended' },
  ],
  ['dr ec delayed delayedrelease enteric entericcoated safetycoated gastroresistant', { release: 'delayed' }],
  ['ir immediate immediaterelease', { release: 'immediate' }],
  ['oral orally po bymouth', { routes: ['oral', 'sublingual', 'mouth'], namesRoute: true }],
  ['sublingual sl buccal underthetongue', by('sublingual')],
  ['eye eyes ophthalmic ophth opth oph op', by('ophthalmic')],
  ['ear ears otic', by('otic')],
  ['nasal nose nostril nostrils intranasal intranasally', by('nasal')],
  ['vaginal vaginally vag', by('vaginal')],
  ['rectal rectally enema', by('rectal')],
  ['transdermal td', by('transdermal')],
  ['implant', by('implant')],
  ['topical topically top external skin scalp', { routes: ['topical', 'transdermal'], namesRoute: true }],
  ['inhaled inhalation inh inhale neb nebs nebulizer nebuliser nebulized nebules respules', by('inhaled')],
  [
    'inhaler inhalers hfa mdi diskus ellipta respimat respiclick flexhaler handihaler puffer',
    by('inhaled', 'inhaler'),
  ],
  [
    'injection injections injectable inj inject shot shots iv im sc sq subq subcut subcutaneous',
    by('injection', 'injection'),
  ],
  [
    'subcutaneously intravenous intramuscular infusion pen pens flexpen flextouch kwikpen solostar',
    by('injection', 'injection'),
  ],
  ['autoinjector injector syringe', by('injection', 'injection')],
  ['mouth mouthwash mouthrinse rinse oralrinse dental toothpaste', by('mouth', 'liquid')],
  ['tablet tablets tab tabs tb caplet caplets odt', usually('tablet', 'oral', 'sublingual')],
  [
    'capsule capsules cap caps softgel softgels gelcap gelcaps liquigel liquigels liquidgel',
    usually('capsule', 'oral'),
  ],
  ['liquidgels liquicaps sprinkle sprinkles', usually('capsule', 'oral')],
  ['chewable chewables chew chews gum gummy gummies', usually('chewable', 'oral')],
  ['syrup elixir tea tincture', usually('liquid', 'oral')],
  ['liquid solution soln sol suspension susp concentrate', { form: 'liquid' }],
  ['powder packet packets granules', { form: 'powder' }],
  ['lozenge lozenges troche troches', usually('lozenge', 'mouth', 'oral', 'sublingual')],
  ['film films strip strips', usually('film', 'sublingual', 'oral')],
  ['drop drops gtt gtts', usually('drops', 'ophthalmic', 'otic', 'oral', 'nasal')],
  ['spray sprays mist', usually('spray', 'nasal', 'sublingual', 'topical', 'transdermal', 'mouth')],
  ['puff puffs', { routes: ['inhaled', 'nasal'], namesRoute: true }],
  ['aerosol', { routes: ['inhaled', 'nasal'] }],
  ['cream creme crm lotion foam', always('cream', ...SKIN)],
  ['ointment oint ung', always('ointment', ...SKIN)],
  ['gel', always('gel', ...SKIN, 'mouth')],
  ['shampoo', always('shampoo', 'topical')],
  ['patch patches', always('patch', 'transdermal', 'topical')],
  ['suppository suppositories', always('suppository', 'rectal', 'vaginal')],
  ['ring insert', always('insert', 'vaginal')],
  ['otc overthecounter', { type: 'otc' }],
  ['rx prescription', { type: 'rx' }],
  [
    'childrens children child childs kids kid infant infants pediatric paediatric junior jr',
    { forChildren: true },
  ],
  [
    'mg mgs mcg ug µg μg g gm gram grams milligram milligrams microgram micrograms ml meq iu u unit units',
    {},
  ],
  ['per percent act actuation hr hrs hour hours h cfu billion million', {}],
  ['extrastrength maximumstrength maxstrength regularstrength doublestrength highpotency strength es ds', {}],
  [
    'baby lowdose dose adult adults womens mens regular original generic brand usp coated filmcoated buffered plain',
    {},
  ],
  [
    'pill pills medicine medication med meds supplement supplements herbal extract root leaf vial pack dosepak',
    {},
  ],
  ['disintegrating rapidrelease dyefree sugarfree nondrowsy cherry grape berry mint orange flavor', {}],
  ['cvs walgreens equate kirkland naturemade naturesbounty', {}],
  ['my the a an of in as aka genericfor with w take takes taking', {}],
];

export const QUALIFIERS: ReadonlyMap<string, Qualifier> = new Map(
  GROUPS.flatMap(([words, qualifier]) => [...wordSet(words)].map((word) => [word, qualifier] as const)),
);

/** Words that show the name to be over and the directions to have begun. */
export const OPENS_DIRECTIONS = wordSet(`
  take takes taking give use apply inject inhale instill place dissolve one two three four half once twice thrice times
  daily nightly weekly monthly every each per everyday q qd qday qod qam qpm qhs qid bid tid bd tds hs prn po orally
  at before after when if until for to on by ac pc am noon morning mornings evening evenings bedtime
  monday tuesday wednesday thursday friday saturday sunday mondays tuesdays wednesdays thursdays fridays saturdays
  sundays withfood withmeal withmeals withbreakfast withlunch withdinner withsupper withwater asneeded asdirected
  inthe ineach inboth aday aweek sliding
`);

/** Units of a strength. A number before one is no part of a name: "Tylenol 3 g" is not Tylenol 3. */
export const MEASURES = wordSet('mg mcg ug µg g gm gram grams ml meq iu unit units times x');

/** What a dose is counted in. */
export const COUNTED = wordSet(`
  tab tabs tablet tablets cap caps capsule capsules caplet caplets pill pills puff puffs drop drops spray sprays patch
  gummy gummies softgel softgels tsp teaspoon teaspoons tbsp scoop packet times x
`);

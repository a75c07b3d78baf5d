import { openingOf, stringsOf, type LabelRecord } from './record';

export type NoiseReason = 'animal' | 'homeopathic' | 'cosmetic' | 'not a drug';

const FOR_ANIMALS =
  /\b(licensed veterinarian|for (oral )?use in (dogs|cats|horses|cattle|swine)|veterinary use only)/i;
const HOMEOPATHIC = /hom(o?e|œ)opath|\bhpus\b|\bmateria medica\b|\[hp_[xcmq]\]/i;
/** Dilutions such as "6X" and "30C", which only homeopathic products give as a strength. */
const DILUTION = /[a-z)] \d{1,3} ?(X|C|CK|CH|LM)(?![\w-]| ?\d)/;
const COSMETIC_PURPOSE =
  /\b(sun ?screen|anti-?perspirant|saniti[sz]\w+|hand ?(wash|rub)|anti-?(cavity|caries)|deodorant)/i;
const COSMETIC_USE =
  /\b(prevents? sunburn|hand ?wash|hand sanitiz|(decrease|reduce)s? (the )?(bacteria|germs) on)/i;

/** Why a label is of no use to someone who asks about their medicines, if it is not. */
export function noiseReasonOf(record: LabelRecord): NoiseReason | undefined {
  const type = stringsOf(record.openfda, 'product_type').join(' ').toUpperCase();
  const opening = (...fields: string[]) => fields.map((field) => openingOf(record, field, 1000)).join(' ');
  const panel = opening('package_label_principal_display_panel');
  if (
    type
      ? /ANIMAL/.test(type)
      : FOR_ANIMALS.test(`${panel} ${opening('spl_unclassified_section', 'warnings')}`)
  ) {
    return 'animal';
  }
  if (/BULK|COSMETIC|DEVICE|INDEXING|ESTABLISHMENT|FURTHER PROCESSING/.test(type)) return 'not a drug';

  const uses = opening('indications_and_usage');
  const purpose = opening('purpose');
  const actives = opening('active_ingredient');
  const category = stringsOf(record, 'x_marketing_category').join(' ');
  if (HOMEOPATHIC.test(`${category} ${panel} ${uses} ${purpose} ${actives}`) || DILUTION.test(actives)) {
    return 'homeopathic';
  }
  const isCosmetic =
    !type.includes('PRESCRIPTION') && (COSMETIC_PURPOSE.test(purpose) || COSMETIC_USE.test(uses));
  return isCosmetic ? 'cosmetic' : undefined;
}

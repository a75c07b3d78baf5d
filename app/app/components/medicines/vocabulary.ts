import type { Medication } from '@medq/core';
import type { FoodRule, MedicineType, Route } from '@medq/knowledge';

export const TYPE_NAMES: Record<MedicineType, string> = {
  rx: 'Rx',
  otc: 'OTC',
  supplement: 'Supplement',
  herbal: 'Herbal',
};

export const FOOD_RULE_NAMES: Record<FoodRule, string> = {
  none: 'No food rule',
  with_food: 'With food',
  empty_stomach: 'On an empty stomach',
};

export const ROUTE_NAMES: Record<Route, string> = {
  oral: 'By mouth',
  sublingual: 'Under the tongue',
  injection: 'By injection',
  transdermal: 'Through the skin',
  rectal: 'In the rectum',
  implant: 'As an implant',
  inhaled: 'Inhaled',
  nasal: 'In the nose',
  topical: 'On the skin',
  ophthalmic: 'In the eye',
  otic: 'In the ear',
  vaginal: 'In the vagina',
  mouth: 'As a mouth rinse or lozenge',
};

const squeezed = (text: string) => text.replace(/\s/g, '').toLowerCase();

/** The name with its strength, unless the name already says it. A line never breaks between a number and its unit. */
export const medicineTitle = ({ name, strength }: Pick<Medication, 'name' | 'strength'>) =>
  squeezed(name).includes(squeezed(strength)) ? name : `${name} ${strength.replace(/(\d) /g, '$1\u00A0')}`;

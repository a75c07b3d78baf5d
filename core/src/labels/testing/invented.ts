import { createHash } from 'node:crypto';

/** A well-formed set id that is always the same for a name. */
export const setIdFor = (name: string): string =>
  createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

interface Invention {
  /** Labels with one key are versions of each other. */
  key?: string;
  brand?: string;
  generic?: string;
  route?: string;
  otc?: boolean;
  date?: string;
  /** How the label describes its form. */
  form?: string;
  [field: string]: unknown;
}

/** An openFDA record with made-up text. */
export function inventLabel(invention: Invention = {}): Record<string, unknown> {
  const { generic = 'Zorblatinib', brand = generic, key = brand, route = 'ORAL', otc, ...rest } = invention;
  const { date = '20240105', form = 'Tablets: 10 mg', ...fields } = rest;
  return {
    set_id: setIdFor(key),
    effective_time: date,
    version: '1',
    openfda: {
      brand_name: [brand],
      generic_name: [generic.toUpperCase()],
      substance_name: generic.toUpperCase().split(' AND '),
      route: [route],
      product_type: [otc ? 'HUMAN OTC DRUG' : 'HUMAN PRESCRIPTION DRUG'],
    },
    dosage_forms_and_strengths: [form],
    indications_and_usage: [`${brand} is for the made-up complaint of ${date}.`],
    ...fields,
  };
}

import { describe, expect, it } from 'vitest';
import { resolveCondition, searchConditions } from './condition-names';
import { headline } from './headline';
import { findingsAbout, findingsAddedBy } from './proposals';
import { check, findingsOf, knowledge, NOW, personWith, severityOf } from './testing/check';

describe('allergies', () => {
  it.each([
    ['PCN', 'Augmentin', 'major'],
    ['Penicillin allergy', 'amoxicillin', 'major'],
    ['amoxicillin', 'cephalexin', 'major'],
    ['penicillin', 'cephalexin', 'moderate'],
    ['penicillin', 'cefdinir', 'minor'],
    ['penicillin', 'azithromycin', 'none'],
    ['sulfa drugs', 'Bactrim', 'major'],
    ['sulfa', 'furosemide', 'minor'],
    ['sulfa', 'ferrous sulfate', 'none'],
    ['aspirin', 'Aleve', 'major'],
    ['NSAIDs', 'Excedrin', 'major'],
    ['NSAIDs', 'Voltaren gel', 'major'],
    ['NSAIDs', 'Tylenol', 'none'],
    ['codeine', 'morphine', 'major'],
    ['codeine', 'fentanyl', 'moderate'],
    ['Lipitor', 'rosuvastatin', 'moderate'],
    ['statins', 'rosuvastatin', 'major'],
    ['peanuts', 'Prometrium', 'major'],
    ['latex, penicillin', 'ampicillin', 'major'],
  ])('rates an allergy to %s with %s as %s', (allergy, medicine, severity) => {
    expect(severityOf('allergy', [medicine], { allergies: [allergy] })).toBe(severity);
  });

  it('rates a cross-reaction higher after anaphylaxis', () => {
    const allergies = [{ substance: 'penicillin', reaction: 'Anaphylaxis' }];
    expect(severityOf('allergy', ['cephalexin'], { allergies })).toBe('major');
  });

  it('warns of what a misspelled allergy may mean, and still names it as unchecked', () => {
    const result = check(['amoxicillin'], { allergies: ['penicilin'] });
    expect(result.findings[0]).toMatchObject({
      kind: 'allergy',
      mechanism: expect.stringContaining('may mean'),
    });
    expect(result.unchecked.allergies).toEqual(['penicilin']);
  });

  it('reads a reaction written beside the substance', () => {
    const result = check(['cephalexin'], { allergies: ['penicillin (anaphylaxis)', 'lisinopril - cough'] });
    expect(result.unchecked.allergies).toEqual([]);
    expect(result.findings[0]).toMatchObject({ kind: 'allergy', severity: 'major' });
  });

  it('never tells someone to hold back a rescue medicine', () => {
    expect(findingsOf('allergy', ['EpiPen'], { allergies: ['sulfites'] })[0].advice).toMatch(
      /^In a severe.*still use/,
    );
  });

  it('puts an allergy before a major interaction', () => {
    expect(check(['warfarin', 'ibuprofen'], { allergies: ['aspirin'] }).findings[0].kind).toBe('allergy');
  });
});

describe('conditions and age', () => {
  it.each([
    ['afib', 'atrial-fibrillation'],
    ['CKD', 'kidney-disease'],
    ['High Blood Pressure', 'hypertension'],
    ['Diabetes, type 2', 'type-2-diabetes'],
    ['history of stomach ulcers', 'peptic-ulcer'],
    ['I10', 'hypertension'],
    ['family history of stroke', undefined],
  ])('reads %s as %s', (text, id) => {
    expect(resolveCondition(knowledge.pack, text)?.id).toBe(id);
  });

  it('suggests conditions for a few letters', () => {
    expect(searchConditions(knowledge.pack, 'high bl')[0].code).toBe('I10');
  });

  it.each([
    ['asthma', 'timolol eye drops', 'major'],
    ['CKD', 'ibuprofen', 'major'],
    ['cirrhosis', 'methotrexate', 'major'],
    ['pregnant', 'lisinopril', 'major'],
    ['28 weeks pregnant', 'isotretinoin', 'major'],
    ['not pregnant', 'isotretinoin', 'none'],
    ['breastfeeding', 'codeine', 'major'],
    ['high blood pressure', 'Sudafed', 'moderate'],
    ['high blood pressure', 'lisinopril', 'none'],
  ])('rates %s with %s as %s', (condition, medicine, severity) => {
    expect(severityOf('condition', [medicine], { conditions: [condition] })).toBe(severity);
  });

  it('counts pregnancy once, whether it is on the profile, in the list or both', () => {
    expect(findingsOf('condition', ['warfarin'], { pregnant: true })).toHaveLength(1);
    expect(findingsOf('condition', ['warfarin'], { pregnant: true, conditions: ['pregnant'] })).toHaveLength(
      1,
    );
  });

  it('is never silent about a medicine in pregnancy just because no harm is recorded', () => {
    expect(findingsOf('condition', ['loratadine'], { pregnant: true })[0].mechanism).toMatch(/does not mean/);
  });

  it.each([
    ['2020-06-01', 'aspirin', 'major'],
    ['2026-10-01', 'ibuprofen', 'major'],
    ['2026-07-15', 'ibuprofen', 'none'],
    ['1962-01-15', 'Benadryl', 'moderate'],
    ['1962-01-16', 'Benadryl', 'none'],
  ])('rates someone born on %s taking %s as %s', (dob, medicine, severity) => {
    expect(severityOf('age', [medicine], { dob })).toBe(severity);
  });
});

describe('what could not be checked', () => {
  it('never reads as all clear', () => {
    expect(headline(check(['loratadine', 'amoxicillin'])).level).toBe('clear');
    expect(headline(check(['loratadine', 'zorblatt']))).toMatchObject({
      level: 'incomplete',
      text: expect.stringContaining('zorblatt'),
    });
    expect(headline(check(['loratadine'], { allergies: ['the blue pill'] })).level).toBe('incomplete');
    expect(headline(check(['loratadine'], { conditions: ['a rare thing'] })).level).toBe('incomplete');
  });

  it('offers a near spelling without assuming it', () => {
    const { items, findings } = check(['warfrin', 'ibuprofen']);
    expect(items[0]).toMatchObject({ status: 'uncertain', ingredients: [], coverage: 'none' });
    expect(items[0].suggestions[0]).toBe('warfarin');
    expect(findings.some(({ kind }) => kind === 'interaction')).toBe(false);
  });
});

describe('trying an entry against the record', () => {
  const person = personWith(['warfarin', 'naproxen', 'amoxicillin']);

  it('shows only what the entry would add', () => {
    const { findings } = findingsAddedBy(
      knowledge,
      person,
      { allergies: [{ substance: 'penicillin' }] },
      NOW,
    );
    expect(findings).toMatchObject([{ kind: 'allergy', involves: ['amoxicillin'] }]);
  });

  it('does not call a medicine that is already taken a duplicate of itself', () => {
    const { findings } = findingsAbout(knowledge, person, { name: 'Coumadin' }, NOW);
    expect(findings.map(({ kind }) => kind)).toContain('interaction');
    expect(findings.map(({ kind }) => kind)).not.toContain('duplicate');
    expect(findings.every(({ involves }) => involves.includes('warfarin'))).toBe(true);
  });
});

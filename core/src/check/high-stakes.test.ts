import { describe, expect, it } from 'vitest';
import { findingsOf, severityOf } from './testing/check';

describe('a medicine that was stopped yesterday', () => {
  it.each([
    ['tadalafil', 'nitroglycerin'],
    ['lisinopril', 'Entresto'],
    ['amiodarone', 'warfarin'],
    ['rifampin', 'warfarin'],
  ])('still makes %s with %s major', (stopped, taken) => {
    const medications = [{ name: stopped, active: false, stopDate: '2027-01-14' }, taken];
    expect(severityOf('interaction', medications)).toBe('major');
  });
});

describe('one substance under two names', () => {
  it.each([
    ['CellCept', 'Myfortic'],
    ['Viread', 'Vemlidy'],
  ])('is a major duplicate, and the same allergy, for %s and %s', (first, second) => {
    expect(severityOf('duplicate', [first, second])).toBe('major');
    expect(severityOf('allergy', [second], { allergies: [first] })).toBe('major');
  });
});

describe('a rescue medicine', () => {
  it('is still to be used in an emergency, whatever else is taken', () => {
    for (const other of ['phenelzine', 'amitriptyline', 'propranolol', 'Adderall']) {
      expect(findingsOf('interaction', ['EpiPen', other])[0]?.advice).toMatch(/still use the epinephrine/);
    }
    expect(findingsOf('duplicate', ['Narcan', 'Suboxone'])[0]?.advice).toMatch(/without waiting/);
  });
});

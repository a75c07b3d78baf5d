import pack from '@medq/knowledge/pack';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findSymptoms } from './find-symptoms';

const present = (text: string) => findSymptoms(pack, text).flatMap(({ id, negated }) => (negated ? [] : id));

describe('findSymptoms', () => {
  it.each([
    ['hyptotension caused by lexapro?', ['low-blood-pressure']],
    ['it makes me sleepy', ['sleepiness']],
    ['pain in my chest', ['chest-pain']],
    ['CHEST PIAN', ['chest-pain']],
    ['chestpain', ['chest-pain']],
    ['siezure', ['seizure']],
    ['nausia and diarhea', ['nausea', 'diarrhea']],
    ['my lips and tongue are swollen', ['swollen-face', 'swollen-tongue']],
    ['rash on my chest and back pain', ['rash', 'back-pain']],
    ['a cough from my blood pressure pills', ['cough']],
    ['I feel faint', ['near-fainting']],
    ['I am confused about the dose', []],
  ])('reads "%s"', (text, ids) => expect(present(text)).toEqual(ids));

  it.each([
    ['no chest pain', []],
    ["I don't have any chest pain", []],
    ["my chest doesn't hurt", []],
    ['no chest pain, shortness of breath, or fainting', []],
    ['nausea without vomiting', ['nausea']],
    ['no fever but chest pain', ['chest-pain']],
    ['no fever, chest pain', ['chest-pain']],
    ['no fever and my chest hurts or something', ['chest-pain']],
    ['can’t breathe', ['trouble-breathing']],
    ['he is not breathing', ['not-breathing']],
    ["won't stop bleeding", ['heavy-bleeding']],
    ["my chest doesn't stop hurting", ['chest-pain']],
    ['never had chest pain like this', ['chest-pain']],
    ['not sure if this is chest pain', ['chest-pain']],
    ['no appetite', ['low-appetite']],
    ['the headache is not severe', ['headache']],
  ])('follows the negation in "%s"', (text, ids) => expect(present(text)).toEqual(ids));

  it("gives the label's terms and the place in the text", () => {
    const [found] = findSymptoms(pack, 'so drowsy today');
    expect(found).toMatchObject({ name: 'sleepiness', start: 3, end: 9 });
    expect(found?.labelTerms).toContain('somnolence');
  });

  it('finds every symptom by each of its label terms', () => {
    const lost = Object.entries(pack.symptoms).flatMap(([id, { label = [] }]) =>
      label.filter((term) => !present(term).includes(id)),
    );
    expect(lost).toEqual([]);
  });

  it('finds a danger sign whatever sentence comes before it', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (noise) =>
        present(`${noise}. Chest pain`).includes('chest-pain'),
      ),
      { seed: 1 },
    );
  });
});

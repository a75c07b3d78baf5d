import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { passagesOf } from './passages';
import { singleSpaced } from './record';
import { readLabelTable } from './tables';

const split = (text: string, section = 'warnings_and_cautions', more = {}) =>
  passagesOf({ [section]: [text], ...more }, section);

describe('passages', () => {
  it('leaves out the title and cross-references, and keeps each subsection’s heading beside its text', () => {
    const text =
      '5 WARNINGS AND PRECAUTIONS Blue Ears: Check the ears weekly. ( 5.1 ) 5.1 Blue Ears Zorbex can turn the ears blue [see Adverse Reactions ( 6.1 ) AND Overdosage ( 10 )] . 5.2 Risk of Humming in the Elderly In some patients a hum began at 5.3 mg daily.';
    expect(split(text)).toMatchObject([
      { text: 'Blue Ears: Check the ears weekly.', highlights: true },
      { text: 'Zorbex can turn the ears blue', heading: 'Blue Ears' },
      { text: 'In some patients a hum began at 5.3 mg daily.', heading: 'Risk of Humming in the Elderly' },
    ]);
  });

  it('keeps a list with its lead-in', () => {
    const list = 'Do not use • if you glow in the dark • with any other drug for glowing';
    expect(split(list, 'do_not_use').map(({ text }) => text)).toEqual([list]);
  });

  it('does not end a sentence at an abbreviation', () => {
    const sentence = `${'Many herbs were tried and '.repeat(16)}some (e.g. St. John’s wort) made the hum louder.`;
    expect(split(`${sentence} ${sentence.replace('Many', 'More')}`)[0]?.text).toBe(sentence);
  });

  it('makes one passage of a table row and the rows that explain it', () => {
    const rows = [
      ['Moon Dust'],
      ['Clinical Impact:', 'Ears ring.'],
      ['Intervention:', 'Dust less.'],
      ['Star Dust'],
      ['Clinical Impact:', 'Toes curl.'],
    ];
    const caption = 'Table 1: Dusts that matter';
    const markup = `<table><caption>${caption}</caption>${rows.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table>`;
    const passages = split(`${caption} ${rows.flat().join(' ')}`, 'drug_interactions', {
      drug_interactions_table: [markup],
    });
    expect(passages.map(({ text }) => text)).toEqual([
      'Moon Dust Clinical Impact: Ears ring. Intervention: Dust less.',
      'Star Dust Clinical Impact: Toes curl.',
    ]);
  });

  it('marks what a parent repeats of its subsection', () => {
    const text =
      '8 USE IN SPECIFIC POPULATIONS 8.1 Pregnancy Zorbex was never tried. 8.6 Tall People They need a ladder.';
    const passages = split(text, 'use_in_specific_populations', {
      pregnancy: ['8.1 Pregnancy Zorbex was never tried.'],
    });
    expect(passages.map(({ repeated }) => repeated)).toEqual([true, undefined]);
  });

  it('only ever gives unbroken pieces of the section', () => {
    // prettier-ignore
    const piece = fc.constantFrom(
      '7 DRUG INTERACTIONS', '7.1', '7.2 Some Heading', '•', '( 5.1 )', '[see Above ( 4 )]', '(see', ')', '.', 'e.g.', 'Do not use',
      'the following:', 'Word', 'words go on.', '\n\t', '\u00a0', 'İ', '💊', 'x'.repeat(950),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 60 }), (pieces) => {
        const text = pieces.join(' ');
        for (const passage of split(text, 'drug_interactions')) {
          expect(singleSpaced(text)).toContain(passage.text);
          expect(passage.text.trim()).not.toBe('');
          expect(passage.text.length).toBeLessThanOrEqual(1000);
        }
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  it.each(['[see ', '(see (', '( 1 , ', '• ', 'A ', 'in: A. '])(
    'splits a megabyte of "%s" without stalling',
    (unit) => {
      const text = unit.repeat(1_000_000 / unit.length);
      expect(split(text).every((passage) => passage.text.length <= 1000)).toBe(true);
    },
  );
});

describe('tables', () => {
  it('repeats spanning cells so that every row reads alone', () => {
    const markup =
      '<table><caption>Doses</caption><tr><th colspan="2">Who &amp; how much</th></tr><tr><td rowspan="2">Gnomes</td><td>1 mg<sup>a</sup></td></tr><tr><td>&#x2264; 2 mg</td></tr><tfoot><tr><td>a At dusk</td></tr></tfoot></table>';
    expect(readLabelTable(markup)).toEqual({
      caption: 'Doses',
      rows: [
        ['Who & how much', 'Who & how much'],
        ['Gnomes', '1 mg a'],
        ['Gnomes', '≤ 2 mg'],
      ],
      footnotes: ['a At dusk'],
    });
  });
});

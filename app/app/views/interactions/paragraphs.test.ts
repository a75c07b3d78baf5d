import { paragraphsOf } from './paragraphs';

const section = {
  text: '7.1 Heading One thing. Another thing. A last thing.',
  passages: ['One thing.', 'Another thing.', 'A last thing.'].map((text) => ({ section: 'warnings', text })),
};

it('sets the quote apart, even where it crosses passages', () => {
  expect(paragraphsOf(section, 'thing. Another')).toEqual([
    { text: '7.1 Heading One', isCited: false },
    { text: 'thing. Another', isCited: true },
    { text: 'thing.', isCited: false },
    { text: 'A last thing.', isCited: false },
  ]);
});

it('loses no word of the section, and marks nothing when the quote is no longer in it', () => {
  const paragraphs = paragraphsOf(section, 'Words of an older version.');
  expect(paragraphs.map(({ text }) => text).join(' ')).toBe(section.text);
  expect(paragraphs.some(({ isCited }) => isCited)).toBe(false);
});

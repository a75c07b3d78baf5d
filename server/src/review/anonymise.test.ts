import { expect, it } from 'vitest';
import { anonymiser } from './anonymise';

const anonymise = anonymiser(['José O’Neil', '王芳']);

it.each([
  ['JOSE can take it; ask josé’s doctor.', '[removed] can take it; ask [removed]’s doctor.'],
  ['Hi Pepe, ask Dr. Marsh.', 'Hi [removed], ask [removed].'],
  ['请告诉王芳。', '[removed]。'],
  ['Call (555) 010-0199 or write to a.b@example.com', 'Call [removed] or write to [removed]'],
  ['Born March 4, 1950, at 12 Elm Street.', 'Born [removed], at [removed].'],
])('takes what identifies someone out of "%s"', (text, expected) => {
  expect(anonymise(text)).toBe(expected);
});

it('leaves the advice readable', () => {
  const advice = 'Take 1/2 of a 12.5 mg tablet every 4-6 hours, at most 4,000 mg a day.';
  expect(anonymise(advice)).toBe(advice);
});

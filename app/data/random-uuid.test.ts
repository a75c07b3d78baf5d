import { doseEventsToIcs } from '@medq/core';

it('writes a calendar file on an engine with no crypto, as Hermes is', () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  const dose = { key: 'a', title: 'Rose', notes: '', firstDate: '2027-03-12', time: '08:00', every: 1 };
  const write = () => doseEventsToIcs([{ ...dose, unit: 'day' }], new Date());
  expect(write).toThrow('randomUUID');

  jest.requireActual('./random-uuid');
  expect(write()).toContain('RRULE:FREQ=DAILY');
});

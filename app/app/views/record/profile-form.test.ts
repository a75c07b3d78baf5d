import { calendarDate, createProfile } from '@medq/core';
import { changedFields } from './changed-fields';
import { profileFormSchema, weightText } from './profile-form';

const saved = createProfile(
  {
    id: 'id',
    ownerId: 'owner',
    name: 'Leo',
    dob: '2022-03-01',
    weightKg: 15.123456,
    weightUnit: 'lb',
    weightDate: '2025-05-05',
  },
  new Date(),
);
const submit = (typed: object) =>
  profileFormSchema(saved).safeParse({ ...saved, weight: weightText(saved.weightKg, 'lb'), ...typed });

it('changes nothing when a profile is saved again as it was shown', () => {
  expect(changedFields(saved, submit({}).data!)).toEqual({});
});

it('keeps the weight and its date when only the unit is switched', () => {
  const switched = submit({ weightUnit: 'kg', weight: weightText(saved.weightKg, 'kg') });
  expect(changedFields(saved, switched.data!)).toEqual({ weightUnit: 'kg' });
});

it('reads a decimal comma, and dates a new weight today', () => {
  expect(submit({ weightUnit: 'kg', weight: '12,5' }).data).toMatchObject({
    weightKg: 12.5,
    weightDate: calendarDate(new Date()),
  });
});

it.each([
  ['weight', { weightUnit: 'kg', weight: '4500' }],
  ['weight', { weight: 'heavy' }],
  ['dob', { dob: '2999-01-01' }],
  ['name', { name: 'x'.repeat(1_000_000) }],
])('puts a message at the %s field for bad input', (field, typed) => {
  expect(submit(typed).error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

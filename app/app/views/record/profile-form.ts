import {
  calendarDate,
  editedWeightKg,
  parseAmount,
  plainNumber,
  type Profile,
  profileSchema,
  weightIn,
  type WeightUnit,
} from '@medq/core';
import { z } from 'zod';

const enteredFields = profileSchema.pick({
  name: true,
  dob: true,
  isDependant: true,
  sex: true,
  weightUnit: true,
  pregnant: true,
  breastfeeding: true,
});

export const weightText = (weightKg: number | null | undefined, unit: WeightUnit) =>
  weightKg ? plainNumber(weightIn(weightKg, unit)) : '';

/** The profile's own rules, with the weight as typed text. A weight left as it was shown keeps its kilograms and date. */
export const profileFormSchema = (saved?: Profile) =>
  enteredFields.extend({ weight: z.string() }).transform(({ weight, ...fields }, context) => {
    if (weight.trim() === '') return { ...fields, weightKg: null, weightDate: null };
    const refuse = (message?: string) => {
      context.addIssue({ code: 'custom', path: ['weight'], message });
      return z.NEVER;
    };
    const amount = parseAmount(weight);
    if (!amount.ok) return refuse(amount.message);
    const weightKg = editedWeightKg(amount.value, fields.weightUnit, saved?.weightKg ?? null);
    const { error } = profileSchema.shape.weightKg.safeParse(weightKg);
    if (error) return refuse(error.issues[0]?.message);
    return {
      ...fields,
      weightKg,
      weightDate: weightKg === saved?.weightKg ? saved.weightDate : calendarDate(new Date()),
    };
  });

import { z } from 'zod';
import { referenceTo, text } from './common';

export const conditionSchema = z.strictObject({
  /** In everyday words, as it reads in a list: "High blood pressure". */
  name: text,
  icd10: z.string().regex(/^[A-Z]\d[\dA-Z](\.[\dA-Z]{1,4})?$/),
  /** Medical terms, abbreviations and other everyday names. */
  aliases: z.array(text).optional(),
  /** Wider conditions that someone with this one also has: cirrhosis is a liver disease. */
  parents: z.array(referenceTo('conditions')).optional(),
  /** Lower-case words by which labels name it. */
  labelWords: z.array(text).optional(),
});
export type KnownCondition = z.infer<typeof conditionSchema>;

import { z } from 'zod';
import {
  amountSchema,
  doseFormSchema,
  foodRuleSchema,
  medicineTypeSchema,
  referenceTo,
  releaseSchema,
  routeSchema,
  text,
} from './common';
import { propertyGradesSchema } from './vocabulary';

/** How a product is sold and taken. Left out: oral, immediate release, a tablet, on prescription. */
const presentationSchema = z.strictObject({
  brands: z.array(text).optional(),
  /** Those of the ingredient's aliases that mean this presentation rather than the usual one (divalproex). */
  meantBy: z.array(text).optional(),
  route: routeSchema.optional(),
  release: releaseSchema.optional(),
  /** Only where the salt makes it another product (metoprolol succinate). */
  salt: text.optional(),
  form: doseFormSchema.optional(),
  type: medicineTypeSchema.optional(),
  /** Completes "It is used for ...". */
  use: text.optional(),
  food: foodRuleSchema.optional(),
  timeOfDay: z.enum(['morning', 'evening', 'bedtime']).optional(),
  /** The highest usual adult daily dose, for any approved use. */
  maxDaily: amountSchema.optional(),
  /** Taken once a week or less often: always, or from this dose up. */
  weekly: z.union([z.literal(true), amountSchema]).optional(),
});
export type Presentation = z.infer<typeof presentationSchema>;

const pharmacology = {
  classes: z.array(referenceTo('classes')).optional(),
  properties: propertyGradesSchema.optional(),
};

/**
 * Another route, release form or salt. By a systemic route it has the ingredient's classes and properties, and its
 * own on top. By a local route other than the ingredient's usual one it has only its own, unless it is `absorbed`.
 */
const variantSchema = presentationSchema.extend({ ...pharmacology, absorbed: z.boolean().optional() });
export type Variant = z.infer<typeof variantSchema>;

/** Keyed by the lower-case US generic name without the salt. With neither classes nor properties it is a name only. */
export const ingredientSchema = presentationSchema.extend({
  ...pharmacology,
  /** International names, abbreviations and other spellings. */
  aliases: z.array(text).optional(),
  /** Days for which its interactions outlast the last dose. */
  washoutDays: z.int().positive().optional(),
  variants: z.array(variantSchema).optional(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

/** A combination or over-the-counter product, keyed by its usual name. `brands` are further names for it. */
export const productSchema = presentationSchema.extend({
  ingredients: z.array(referenceTo('ingredients')).min(1),
  /** Each ingredient's amount in one tablet or one labelled dose, where the product has just one strength. */
  amounts: z.record(referenceTo('ingredients'), amountSchema).optional(),
  /** The volume of the labelled dose that `amounts` describes, for a liquid. */
  doseMl: z.number().positive().optional(),
  forChildren: z.boolean().optional(),
  /** Inactive ingredients that its label warns people with an allergy about. */
  allergens: z.array(text).optional(),
});
export type NamedProduct = z.infer<typeof productSchema>;

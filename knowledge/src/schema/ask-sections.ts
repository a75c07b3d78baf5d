import { z } from 'zod';
import { referenceTo, selectorsSchema, text } from './common';
import { summaryTopicSchema } from './summary';

/**
 * A regular expression over the question's lower-case words. `$name` is any entry of that group in `question-words`,
 * and ` .. ` is up to eight words. A medicine stands in the question as DRUG, a class of them as CLASS, and likewise
 * SYMPTOM, CONDITION and FOOD.
 */
const questionPatternSchema = text;

/** A regular expression over a label's sentence, in any case. It matches from the start of a word. */
const labelPatternSchema = text;

const placeSchema = z.strictObject({
  /** By openFDA's field name, the likeliest first. */
  sections: z.array(z.string().regex(/^[a-z_]+$/)).min(1),
  /** What a sentence must say. Left out, the section's opening is taken. */
  says: labelPatternSchema.optional(),
  /** Each one that a sentence also says ranks it higher. */
  prefer: z.array(labelPatternSchema).optional(),
  unless: labelPatternSchema.optional(),
  /**
   * Up to this many characters are quoted unbroken from the start of the section's Highlights or, without those, of the
   * section. A dose picked from further in is too often for one rare use.
   */
  opening: z.int().positive().optional(),
  /** Two things of which a label may say each for some uses. If these sections say both, nothing is quoted. */
  disputed: z.tuple([labelPatternSchema, labelPatternSchema]).optional(),
  /** The quote begins where `says` does, since chemistry runs on before it. */
  fromMatch: z.boolean().optional(),
  /** Only the sentence itself is quoted, since what follows it is on other matters. */
  alone: z.boolean().optional(),
  /** How many passages are quoted at most. */
  quotes: z.int().positive().optional(),
});
export type LabelPlace = z.infer<typeof placeSchema>;

const fallbackSchema = z.strictObject({
  topic: referenceTo('questionTopics'),
  drugs: selectorsSchema.optional(),
  /** Opens the reply, and says how it differs from what was asked. */
  instead: text.optional(),
});

/** One thing that people ask about a medicine. Of the topics that a sentence matches, the first wins. */
const questionTopicSchema = z.strictObject({
  asks: z.array(questionPatternSchema).min(1),
  /** Single words that point to it. They count only when no topic's `asks` match. */
  hints: questionPatternSchema.array().optional(),
  /** Symptoms whose wording names this topic rather than a complaint. */
  symptoms: z.array(referenceTo('symptoms')).optional(),
  /** Further words that belong to such a question. */
  words: text.optional(),
  /** How it is answered, where that is not from `notes` and `places` alone. */
  by: z
    .enum([
      'pharmacist',
      'check',
      'food',
      'effect',
      'use',
      'suitability',
      'sameness',
      'containing',
      'contained',
      'names',
      'class',
    ])
    .optional(),
  /** Wherever it stands, even outside the sentence that asks, it is the whole question. */
  overrides: z.boolean().optional(),
  /** It is so loosely worded that one unexplained word may make it another question. */
  loose: z.boolean().optional(),
  /** It differs between release forms, salts and brands, so only the very product's label tells it. */
  exact: z.boolean().optional(),
  /** It asks how much or how often, which for a child is the calculator's to say. */
  dosing: z.boolean().optional(),
  /** The topics of a summary that answer it, the likeliest first, and what such a note must say to do so. */
  notes: z.array(summaryTopicSchema).optional(),
  noteSays: labelPatternSchema.optional(),
  /** The check may answer it with a finding, but not with the lack of one. */
  noAllClear: z.boolean().optional(),
  /** Its reply is a whole list, in which the asker can look for whatever the question's other words name. */
  wholeList: z.boolean().optional(),
  /** A further note that is added for these medicines, or for all. */
  alsoNote: z.strictObject({ drugs: selectorsSchema.optional(), note: summaryTopicSchema }).optional(),
  /** Where a label answers it. The first place that does is quoted. */
  places: z.array(placeSchema).optional(),
  /** The topics that answer it when neither a note nor a place does, the likeliest first. Some hold for certain medicines only. */
  otherwise: z.array(fallbackSchema).optional(),
  /** Stands before a quote; {drug} is the label's product, {generic} its ingredients, {use} a sentence on its use. */
  lead: text.optional(),
  /** Closes a quote. A summary's note gives its own advice, so it gets this only with `closesNotes`. */
  closing: text.optional(),
  closesNotes: z.boolean().optional(),
  tool: z.enum(['interactions', 'side-effects', 'schedule']).optional(),
});
export type QuestionTopic = z.infer<typeof questionTopicSchema>;

/** A food or drink that people ask about, keyed by its name in a sentence. */
const questionFoodSchema = z.strictObject({
  says: z.array(text).min(1),
  /** How labels name it. */
  named: labelPatternSchema,
  /** A label names it wherever it matters. */
  alwaysNamed: z.boolean().optional(),
  /** The summary's topic that is all about it. */
  note: summaryTopicSchema.optional(),
  /** The safety check's food rule for it, and the ingredient that it is also checked as. */
  rule: referenceTo('foodRules').optional(),
  ingredient: referenceTo('ingredients').optional(),
});
export type QuestionFood = z.infer<typeof questionFoodSchema>;

export const askSections = {
  questionTopics: questionTopicSchema,
  questionWords: z.array(text).min(1),
  questionFoods: questionFoodSchema,
};

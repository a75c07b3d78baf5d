import { z } from 'zod';
import { referenceTo, text } from './common';

/** Keyed by the salt's lower-case name. */
const saltSchema = z.strictObject({
  abbreviations: z.array(text).optional(),
  /** The only drugs that it is a salt of, where the word is also a medicine by itself. */
  of: z.array(referenceTo('ingredients')).optional(),
});

/** A name that several different products go by: a brand family, or an everyday word such as "insulin". */
const nameFamilySchema = z.strictObject({
  aliases: z.array(text).optional(),
  /** The names to choose from, commonest first. */
  members: z.array(text).min(1),
});

const popularitySchema = z.strictObject({
  /** 1 is the most used. */
  tier: z.int().min(1).max(3),
  ingredients: z.array(referenceTo('ingredients')),
});

/** Keyed by the words for something that medicines must be kept apart from. */
const spacingPartnerSchema = z.strictObject({ example: referenceTo('ingredients') });

export const nameSections = {
  spacingPartners: spacingPartnerSchema,
  salts: saltSchema,
  nameFamilies: nameFamilySchema,
  popularity: popularitySchema,
};

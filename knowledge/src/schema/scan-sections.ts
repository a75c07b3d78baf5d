import { text } from './common';

export const scanSections = {
  /** A term's meaning in everyday words, keyed by its spellings with ", " between them. */
  glossary: text,
};

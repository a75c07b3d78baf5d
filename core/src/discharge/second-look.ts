import type { Cue } from './cues';
import type { Role } from './roles';
import { strangeWordBefore, wordAgainstEnding, wordAgainstTaking, wordUnsureOfTaking } from './unread-words';

/** The words that may be about one name. */
export interface Surroundings {
  /** Since the name before it, or the start of the sentence. */
  before: string;
  /** The words that open the run of names that it is in. */
  lead: string;
  /** Up to the next name, and what the sentence says of the whole run. */
  after: string;
  /** The lines under it that name no medicine. */
  remarks: string;
  unreadHeading: string | undefined;
}

export interface Objection {
  why: string;
  /** It also casts doubt on what other places in the paper say about the medicine. */
  contests: boolean;
}

const aboutWords = (words: string, contests: boolean): Objection => ({
  why: `The paper says “${words}” here, and we could not tell what that means for this medicine.`,
  contests,
});

/** Why a reading cannot be trusted, if it cannot. */
export function objectionTo(role: Role, cue: Cue | undefined, around: Surroundings): Objection | undefined {
  const { before, lead, after, remarks, unreadHeading } = around;
  if (role === 'hospital' || role === 'allergy' || role === 'doubt') return undefined;
  const isEnding = role === 'stop' || role === 'hold';
  const line = `${lead} | ${after}`;
  const against = isEnding
    ? wordAgainstEnding(`${lead} ${after}`)
    : wordAgainstTaking(`${line} | ${remarks}`);
  if (against) return aboutWords(against, true);
  if (unreadHeading && !cue)
    return {
      why: `It stands under “${unreadHeading.slice(0, 80)}”, and we could not tell whether that means to take it.`,
      contests: Boolean(wordAgainstTaking(unreadHeading)),
    };
  if (isEnding || role === 'before') return undefined;
  const unsure = wordUnsureOfTaking(line) ?? (cue ? undefined : strangeWordBefore(before));
  return unsure ? aboutWords(unsure, false) : undefined;
}

import type { Language } from './language';
import { arabic } from './languages/arabic';
import { chinese } from './languages/chinese';
import { english } from './languages/english';
import { french } from './languages/french';
import { haitianCreole } from './languages/haitian-creole';
import { korean } from './languages/korean';
import { portuguese } from './languages/portuguese';
import { russian } from './languages/russian';
import { spanish } from './languages/spanish';
import { tagalog } from './languages/tagalog';
import { vietnamese } from './languages/vietnamese';

export interface LabelLanguage {
  code: string;
  name: string;
  ownName: string;
  rightToLeft?: boolean;
  wording: Language;
}

export const PLAIN_ENGLISH: LabelLanguage = {
  code: 'en',
  name: 'English',
  ownName: 'Plain English',
  wording: english,
};

export const LABEL_LANGUAGES: readonly LabelLanguage[] = [
  PLAIN_ENGLISH,
  { code: 'es', name: 'Spanish', ownName: 'Español', wording: spanish },
  { code: 'zh', name: 'Chinese', ownName: '简体中文', wording: chinese },
  { code: 'vi', name: 'Vietnamese', ownName: 'Tiếng Việt', wording: vietnamese },
  { code: 'ko', name: 'Korean', ownName: '한국어', wording: korean },
  { code: 'ru', name: 'Russian', ownName: 'Русский', wording: russian },
  { code: 'ar', name: 'Arabic', ownName: 'العربية', wording: arabic, rightToLeft: true },
  { code: 'fr', name: 'French', ownName: 'Français', wording: french },
  { code: 'pt', name: 'Portuguese', ownName: 'Português', wording: portuguese },
  { code: 'tl', name: 'Tagalog', ownName: 'Tagalog', wording: tagalog },
  { code: 'ht', name: 'Haitian Creole', ownName: 'Kreyòl ayisyen', wording: haitianCreole },
];

/** The offered language for a tag ("es-MX", "zh_Hans") or an English name. */
export function labelLanguageFor(tag: string): LabelLanguage | undefined {
  const wanted = tag.trim().toLowerCase();
  // Phones report Tagalog as Filipino.
  const primary = wanted.split(/[-_]/)[0]!.replace(/^fil$/, 'tl');
  return LABEL_LANGUAGES.find(({ code, name }) => code === primary || name.toLowerCase() === wanted);
}

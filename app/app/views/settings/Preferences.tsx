import { LABEL_LANGUAGES, labelLanguageFor, type User } from '@medq/core';
import { Choices, optionsOf } from '@/app/components/inputs/Choices';
import { Select } from '@/app/components/inputs/Select';
import { changePreferences, UNSET_LOCALE } from '@/data/account/account';
import { useAppDispatch } from '@/data/hooks';

/** English is saved with its region, since the bare code means that nothing was chosen. */
const localeOf = (code: string) => (code === UNSET_LOCALE ? 'en-US' : code);

const LANGUAGES = [
  { value: UNSET_LOCALE, label: 'Same as this device' },
  ...LABEL_LANGUAGES.map(({ code, name, ownName }) => ({
    value: localeOf(code),
    label: ownName.includes(name) ? name : `${name} (${ownName})`,
  })),
];
const UNITS = optionsOf({ kg: 'Kilograms', lb: 'Pounds' });

export function Preferences({ user: { locale, units } }: { user: User }) {
  const dispatch = useAppDispatch();
  const language = labelLanguageFor(locale);
  return (
    <>
      <Select
        label="Language"
        hint="Labels are translated into this. The app itself is in English."
        options={LANGUAGES}
        value={locale === UNSET_LOCALE ? locale : language && localeOf(language.code)}
        onChange={(chosen) => dispatch(changePreferences({ locale: chosen }, 'Change the language'))}
      />
      <Choices
        label="Units"
        hint="For new weights. A saved weight keeps its unit."
        options={UNITS}
        value={units}
        onChange={(chosen) => dispatch(changePreferences({ units: chosen }, 'Change the units'))}
      />
    </>
  );
}

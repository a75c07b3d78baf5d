import type { DateTimeInputProps } from './DateTimeInput.types';
import { fieldBox, Labeled } from './Labeled';

export function DateTimeInput({ mode, value, onChange, label, hint, error }: DateTimeInputProps) {
  return (
    <Labeled label={label} hint={hint} error={error}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        // Without a maximum the browser takes six digits for the year.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        className={`w-full min-w-0 px-3 text-body text-ink ${fieldBox(error)}`}
      />
    </Labeled>
  );
}

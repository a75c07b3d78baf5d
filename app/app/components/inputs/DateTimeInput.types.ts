import type { LabelProps } from './Labeled';

export interface DateTimeInputProps extends LabelProps {
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm, never a moment in time, so no time zone can shift it. Empty when not set. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** It can be cleared again. A browser's own field always can. */
  optional?: boolean;
}

import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  drug: 'font-round text-drug',
  title: 'font-round text-title',
  subtitle: 'font-round text-subtitle',
  heading: 'font-round text-section',
  section: 'text-section font-semibold',
  button: 'text-section font-bold',
  body: 'text-body',
  strong: 'text-body font-semibold',
  caption: 'text-caption',
  label: 'text-caption font-semibold',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  major: 'text-major',
  moderate: 'text-moderate',
  minor: 'text-minor',
  coal: 'text-coal',
  white: 'text-white',
  lime: 'text-lime',
  'bar-ink': 'text-bar-ink',
};
export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Makes it a heading of that level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'ink', heading, className = '', ...props }: TextProps) {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}

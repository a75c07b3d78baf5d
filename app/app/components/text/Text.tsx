import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { limitedTo } from '@/style/text-limit';
import { fontSizes } from '@/style/tokens';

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

const SIZES: Record<keyof typeof VARIANTS, keyof typeof fontSizes> = {
  drug: 'drug',
  title: 'title',
  subtitle: 'subtitle',
  heading: 'section',
  section: 'section',
  button: 'section',
  body: 'body',
  strong: 'body',
  caption: 'caption',
  label: 'caption',
};

/** Type that is already large grows less, as the system's own does, so that a title's words stay whole. */
const GROWTH_LIMITS: Partial<Record<keyof typeof fontSizes, number>> = {
  drug: 1.15,
  title: 1.3,
  subtitle: 1.5,
  section: 1.7,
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

export function Text({
  variant = 'body',
  tone = 'ink',
  heading,
  className = '',
  style,
  ...props
}: TextProps) {
  const size = SIZES[variant];
  const limit = props.maxFontSizeMultiplier ?? GROWTH_LIMITS[size];
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={limit}
      style={[limit ? limitedTo(fontSizes[size], limit) : undefined, style]}
      {...props}
    />
  );
}

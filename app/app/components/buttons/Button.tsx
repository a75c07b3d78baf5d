import { ActivityIndicator } from 'react-native';
import { useColors } from '@/style/theme';
import { type Glyph, Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: ['bg-lime', 'coal'],
  secondary: ['bg-tint', 'accent'],
  danger: ['bg-major-fill', 'major'],
  emergency: ['bg-white', 'coal'],
  outline: ['border border-outline', 'ink'],
  plain: ['', 'accent'],
} as const;

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where several buttons share a label. It should start with the label. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: Glyph;
  /** For an action inside a card or notice rather than the screen's main one. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  className = '',
  ...props
}: ButtonProps) {
  const [fill, ink] = LOOKS[variant];
  const colors = useColors();
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      onPress={() => props.onPress()}
      disabled={props.disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button px-inset ${small ? 'py-2' : 'py-inset'} ${fill} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={small ? 18 : 22} />
      )}
      <Text variant={small ? 'strong' : 'button'} tone={ink} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

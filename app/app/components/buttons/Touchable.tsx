import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends PressableProps {
  /** What a screen reader says. */
  label: string;
}

/** The base of everything that can be tapped: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, role = 'button', className = '', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      className={`min-h-touch min-w-touch active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Plus, X } from 'react-native-feather';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const LOOKS = {
  add: { icon: Plus, verb: 'Add', fill: 'border border-outline', ink: 'ink' },
  use: { icon: undefined, verb: 'Use', fill: 'border border-outline', ink: 'ink' },
  remove: { icon: X, verb: 'Remove', fill: 'bg-tint', ink: 'accent' },
} as const;

/** A word that one tap adds, uses or removes. */
export function Chip({
  label,
  action,
  onPress,
}: {
  label: string;
  action: keyof typeof LOOKS;
  onPress: () => void;
}) {
  const { icon, verb, fill, ink } = LOOKS[action];
  return (
    <Touchable
      label={`${verb} ${label}`}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center gap-1.5 rounded-tile px-inset py-2 ${fill}`}
    >
      <Text tone={ink} className="shrink">
        {label}
      </Text>
      {icon && <Icon glyph={icon} color={ink} size={18} />}
    </Touchable>
  );
}

/** Lays chips, pills or small buttons out in lines that wrap. */
export function Wrap({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap items-center gap-2">{children}</View>;
}

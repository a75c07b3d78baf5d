import { View } from 'react-native';
import { Text } from './Text';

/** A small caption over its value. */
export function Fact({ label, children }: { label: string; children: string }) {
  return (
    <View>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text>{children}</Text>
    </View>
  );
}

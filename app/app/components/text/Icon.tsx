import { View } from 'react-native';
import type { Check } from 'react-native-feather';
import { useColors } from '@/style/theme';
import type { ColorName } from '@/style/tokens';

/** Any icon of react-native-feather. */
export type Glyph = typeof Check;

/** Decoration only: the text or label beside it carries the meaning. */
export function Icon({
  glyph: Shape,
  color = 'ink',
  size = 22,
}: {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} width={size} height={size} />
    </View>
  );
}

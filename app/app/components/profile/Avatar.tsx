import { View } from 'react-native';
import { Text } from '../text/Text';

const FILLS = ['bg-sky', 'bg-butter', 'bg-orange'];

export const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** `position` is the person's place among the profiles. It picks their color, so that two in a row never share one. */
export function Avatar({ name, position = 0 }: { name: string; position?: number }) {
  return (
    <View
      aria-hidden
      className={`h-[45px] w-[45px] items-center justify-center rounded-full ${FILLS[position % FILLS.length]}`}
    >
      <Text variant="strong" tone="coal" maxFontSizeMultiplier={1}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

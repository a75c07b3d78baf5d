import { View } from 'react-native';
import { Text } from '../text/Text';

const FILLS = ['bg-sky', 'bg-butter', 'bg-orange'];

/** A person keeps one color, which helps a caregiver see whose record is open. */
export const fillFor = (name: string) =>
  FILLS[[...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % FILLS.length];

const initialsOf = (name: string) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** `onBand` is for an avatar that stands on the person's own color. */
export function Avatar({ name, onBand }: { name: string; onBand?: boolean }) {
  return (
    <View
      aria-hidden
      className={`h-[45px] w-[45px] items-center justify-center rounded-full ${onBand ? 'bg-white' : fillFor(name)}`}
    >
      <Text variant="strong" tone="coal" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

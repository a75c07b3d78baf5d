import type { TextStyle } from 'react-native';
import type * as Native from './text-limit';
import { rems } from './tokens';

/** react-native-web ignores `maxFontSizeMultiplier`, but passes CSS lengths on. */
export const limitedTo: typeof Native.limitedTo = ([size, lineHeight], multiplier) => {
  const limited = (points: number) => `min(${rems(points)}, ${points * multiplier}px)`;
  return { fontSize: limited(size), lineHeight: limited(lineHeight) } as unknown as TextStyle;
};

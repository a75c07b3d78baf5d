import type { TextStyle } from 'react-native';

/** A phone limits a text's growth by `maxFontSizeMultiplier` alone. */
export const limitedTo: (
  sizes: readonly [number, number],
  multiplier: number,
) => TextStyle | undefined = () => undefined;

import type { Liquid } from '@medq/knowledge';
import { volumeOf } from './arithmetic';
import type { ChildDose } from './contract';

const TOO_LITTLE = 'That is too little to measure. Ask a pharmacist.';

/** A misread bottle multiplies the dose, so only a strength that the medicine is known in gets a volume. */
export function volumeFor(
  doseMg: number,
  liquid: Liquid,
  known: readonly Liquid[],
  countedAs: string | undefined,
): Pick<ChildDose, 'volumeMl' | 'whyNoVolume'> {
  if (!known.some(({ mg, mL }) => Math.abs(mg / mL - liquid.mg / liquid.mL) < 1e-9)) {
    const which = countedAs ? `, and enter the mg of ${countedAs} only` : '';
    return {
      volumeMl: null,
      whyNoVolume: `We do not know that strength for this dose, so we give no volume. Read the bottle again${which}. If it does say that, ask a pharmacist how many mL to give.`,
    };
  }
  const volumeMl = volumeOf(doseMg, liquid);
  return volumeMl === null ? { volumeMl, whyNoVolume: TOO_LITTLE } : { volumeMl };
}

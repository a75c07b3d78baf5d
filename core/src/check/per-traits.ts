import type { Pack } from '@medq/knowledge';
import type { Traits } from '../pack/traits';

/** Works something out once for each ingredient and form. Traits belong to one pack, so they alone are the key. */
export function perTraits<Value>(
  build: (pack: Pack, traits: Traits) => Value,
): (pack: Pack, traits: Traits) => Value {
  const built = new WeakMap<Traits, Value>();
  return (pack, traits) => {
    if (!built.has(traits)) built.set(traits, build(pack, traits));
    return built.get(traits)!;
  };
}

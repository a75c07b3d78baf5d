import type { Pack } from '@medq/knowledge';

/** Builds an index the first time that a pack needs it, and keeps it as long as the pack lives. */
export function perPack<Index>(build: (pack: Pack) => Index): (pack: Pack) => Index {
  const built = new WeakMap<Pack, Index>();
  return (pack) => {
    if (!built.has(pack)) built.set(pack, build(pack));
    return built.get(pack)!;
  };
}

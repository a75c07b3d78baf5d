import { createLabel } from '@medq/core';
import type { Citation, Label, LabelHint, LabelMatch, Product } from '@medq/core';
import type { LabelLocator, Pack } from '@medq/knowledge';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/tables';
import { readState } from './catalogue';
import { expandText } from './packing';
import { isSettled, settle } from './settle';
import { loadSnapshot, type LabelKnowledge } from './snapshot';

export interface LabelStore {
  /** The pack, a resolver that also knows the imported names, and the labels' evidence. A new object after an import. */
  knowledge(): LabelKnowledge;
  /** The right label for a product. Quote no dose from one that is not `exact`. */
  find(product: Product, hint?: LabelHint): LabelMatch | undefined;
  open(setId: string): Promise<Label | undefined>;
  /** The passage that an entry of the pack points to, word for word, if that label is held. */
  locate(locator: LabelLocator): Promise<Citation | undefined>;
  isVerbatim(citation: Pick<Citation, 'setId' | 'section' | 'excerpt'>): Promise<boolean>;
  /** Picks up what another process has imported. It also runs by itself every few seconds. */
  refresh(): Promise<void>;
  close(): void;
}

export interface LabelStoreOptions {
  /** A refresh failed; the store goes on with what it has. */
  onError?: (error: unknown) => void;
}

const REFRESH_EVERY_MS = 2000;
const OPEN_LABELS = 300;

export async function openLabelStore(
  db: Database,
  pack: Pack,
  { onError }: LabelStoreOptions = {},
): Promise<LabelStore> {
  if (!(await isSettled(db, pack))) await settle(db, pack);
  let snapshot = await loadSnapshot(db, pack);

  const labels = new LRUCache<string, Label>({
    max: OPEN_LABELS,
    // A label that is evicted or cleared while it loads must still reach those who wait for it.
    ignoreFetchAbort: true,
    async fetchMethod(setId) {
      const [info, rank] = [snapshot.infoOf(setId), snapshot.rankOf(setId)];
      if (!info || !rank) return undefined;
      const row = await db
        .selectFrom('label_texts')
        .select('body')
        .where('set_id', '=', setId)
        .where('rank', '=', rank)
        .executeTakeFirst();
      return row && createLabel(info, await expandText(row.body, 'all'));
    },
  });

  async function open(setId: string): Promise<Label | undefined> {
    const id = setId.toLowerCase();
    return snapshot.rankOf(id) ? labels.fetch(id) : undefined;
  }

  let refreshing: Promise<void> | undefined;
  async function reload() {
    if ((await readState(db, 'revision')) === snapshot.revision) return;
    snapshot = await loadSnapshot(db, pack);
    labels.clear();
  }
  const refresh = () => (refreshing ??= reload().finally(() => (refreshing = undefined)));
  const timer = setInterval(() => refresh().catch((error) => onError?.(error)), REFRESH_EVERY_MS).unref();

  return {
    knowledge: () => snapshot.knowledge,
    find: (product, hint) => snapshot.find(product, hint),
    open,
    async locate({ setId, section, find }) {
      const label = await open(setId);
      const passage = label?.locate(section, find);
      return passage && label?.cite(passage);
    },
    isVerbatim: async ({ setId, section, excerpt }) => (await open(setId))?.holds(section, excerpt) ?? false,
    refresh,
    close: () => clearInterval(timer),
  };
}

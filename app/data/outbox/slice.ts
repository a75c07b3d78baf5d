import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionStarted } from '../session/slice';
import type { OutboxItem } from './item';

interface Outbox {
  items: OutboxItem[];
  /** False while the device refuses to store: what is unsent would not outlive a restart. */
  isStored: boolean;
}

const initialState: Outbox = { items: [], isStored: true };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemQueued({ items }, { payload }: PayloadAction<Omit<OutboxItem, 'position' | 'state'>>) {
      if (items.some((item) => item.id === payload.id)) return;
      const position = (items.at(-1)?.position ?? 0) + 1;
      items.push({ ...payload, position, state: { status: 'pending', failures: 0 } });
    },
    itemStateChanged({ items }, { payload }: PayloadAction<Pick<OutboxItem, 'id' | 'state'>>) {
      const item = items.find(({ id }) => id === payload.id);
      if (item) item.state = payload.state;
    },
    itemRemoved(outbox, { payload: id }: PayloadAction<string>) {
      outbox.items = outbox.items.filter((item) => item.id !== id);
    },
    storageReported(outbox, { payload }: PayloadAction<boolean>) {
      outbox.isStored = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (_, { payload }) => ({ ...initialState, items: payload.outbox })),
});

export const { itemQueued, itemStateChanged, itemRemoved, storageReported } = outboxSlice.actions;
export const selectOutbox = (state: { outbox: Outbox }) => state.outbox.items;
export const isPending = (item: OutboxItem) => item.state.status === 'pending';

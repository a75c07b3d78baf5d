import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    connectionChanged(connection, { payload }: PayloadAction<boolean>) {
      connection.isOnline = payload;
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
export const selectIsOnline = (state: { connection: { isOnline: boolean } }) => state.connection.isOnline;

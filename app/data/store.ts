import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { cacheSlice } from './cache';
import { connectionSlice } from './connection';
import { outboxSlice, storageReported } from './outbox/slice';
import { selectUser, sessionEnded, sessionSlice } from './session/slice';
import { createMirror, type Mirror } from './storage/mirror';

const slices = combineSlices(sessionSlice, cacheSlice, outboxSlice, connectionSlice, api);
export type RootState = ReturnType<typeof slices>;

interface Services {
  mirror: Mirror;
  flushing?: Promise<void>;
}
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

/** Nothing of one account is left in memory for the next. */
const reducer = (state: RootState | undefined, action: UnknownAction) =>
  slices(sessionEnded.match(action) ? undefined : state, action);

export function createStore() {
  const mirror: Mirror = createMirror((isStored) => void store.dispatch(storageReported(isStored)));
  const services: Services = { mirror };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      // The two development checks walk the whole cache on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

  let wasSignedIn = false;
  store.subscribe(() => {
    const state = store.getState();
    const user = selectUser(state);
    mirror.follow(user && { user, cache: state.cache, outbox: state.outbox.items });

    const hasJustEnded = wasSignedIn && !user;
    wasSignedIn = user !== undefined;
    // Also drops RTK Query's running requests and timers, which live outside the state.
    if (hasJustEnded) store.dispatch(api.util.resetApiState());
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

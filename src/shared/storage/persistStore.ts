import { throttle } from 'es-toolkit';
import type { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { UserSession } from '../session/UserSession';
import { reportError } from '../utils/reportError';

const WRITE_INTERVAL_MS = 300;

/** Restores `store` from the user's storage, saves its changes, and resets it at sign-out. */
export async function persistStore<State extends object>(
  session: UserSession,
  name: string,
  store: StoreApi<State>,
  schema: z.ZodType<State>,
): Promise<void> {
  const storedState = await session.storage.readEntry(name, schema);
  if (storedState) store.setState(storedState);

  const saveState = throttle(() => {
    session.storage.writeEntry(name, store.getState()).catch(reportError);
  }, WRITE_INTERVAL_MS);
  const unsubscribe = store.subscribe(saveState);

  session.addCleanup(() => {
    unsubscribe();
    saveState.flush();
    store.setState(store.getInitialState(), true);
  });
}

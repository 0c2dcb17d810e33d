import type { StoreApi } from 'zustand';
import type { ScopedStorage } from '../storage/ScopedStorage';
import { createRequiredContext } from '../utils/createRequiredContext';

/** The lifetime of one sign-in. Listeners and stores register their cleanup here. */
export class UserSession {
  private readonly cleanups: (() => void)[] = [];
  private hasEnded = false;

  constructor(
    readonly userId: string,
    readonly email: string,
    readonly storage: ScopedStorage,
  ) {}

  /** Runs `cleanup` immediately if the session ended while its owner was still starting. */
  addCleanup(cleanup: () => void): void {
    if (this.hasEnded) cleanup();
    else this.cleanups.push(cleanup);
  }

  /** Calls `listener` now and after each change of `store`, until the session ends. */
  observeStore<State>(store: StoreApi<State>, listener: (state: State) => void): void {
    if (this.hasEnded) return;
    listener(store.getState());
    this.addCleanup(store.subscribe(listener));
  }

  runCleanups(): void {
    this.hasEnded = true;
    for (const cleanup of this.cleanups.splice(0).reverse()) cleanup();
  }
}

export const [UserSessionContext, useUserSession] =
  createRequiredContext<UserSession>('UserSessionContext');

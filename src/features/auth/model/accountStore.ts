import { create } from 'zustand';
import type { Unsubscribe } from '@/shared/services/observer';
import type { UserSession } from '@/shared/session/UserSession';
import { deviceStorage } from '@/shared/storage/scopes';
import { reportError } from '@/shared/utils/reportError';
import {
  accountSchema,
  endAuthSession,
  subscribeToAuthUser,
  type Account,
} from '../api/credentials';

const ACCOUNT_ENTRY = 'account';

const useAccountStore = create<{ account?: Account | null }>(() => ({}));

/** Undefined until the stored account has been read, and null when signed out. */
export function useAccount(): Account | null | undefined {
  return useAccountStore(({ account }) => account);
}

export function activateAccount(account: Account): void {
  useAccountStore.setState({ account });
  deviceStorage.writeEntry(ACCOUNT_ENTRY, account).catch(reportError);
}

function clearAccount(): void {
  useAccountStore.setState({ account: null });
  deviceStorage.removeEntries([ACCOUNT_ENTRY]).catch(reportError);
}

/**
 * Firebase contacts the server before it reports the restored user, which can take a minute on a
 * bad connection. The app starts from its own record, and signs out if Firebase disagrees.
 */
export function startAccountSync(): Unsubscribe {
  const restoration = deviceStorage
    .readEntry(ACCOUNT_ENTRY, accountSchema)
    .then((account) => useAccountStore.setState({ account }), clearAccount);
  return subscribeToAuthUser((userId) => {
    void restoration.then(() => {
      const { account } = useAccountStore.getState();
      if (account && account.userId !== userId) clearAccount();
    });
  });
}

export async function signOutAndErase(session: UserSession): Promise<void> {
  await session.storage.clearEntries();
  await endAuthSession();
}

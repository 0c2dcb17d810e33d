import { addEventListener, getInitialURL } from 'expo-linking';
import { create } from 'zustand';
import { findInviteCodeInUrl, inviteCodeSchema } from '@domain/invites';
import type { Unsubscribe } from '@/shared/services/observer';
import { deviceStorage } from '@/shared/storage/scopes';
import { reportError } from '@/shared/utils/reportError';

const INVITE_ENTRY = 'pendingInvite';

const usePendingInviteStore = create<{ code: string | null }>(() => ({ code: null }));

/** The code of an invite link that was opened and whose preview has not been shown yet. */
export function usePendingInviteCode(): string | null {
  return usePendingInviteStore(({ code }) => code);
}

function setPendingInvite(code: string | null): void {
  usePendingInviteStore.setState({ code });
  deviceStorage.writeEntry(INVITE_ENTRY, code).catch(reportError);
}

export function clearPendingInvite(): void {
  setPendingInvite(null);
}

async function restorePendingInvite(): Promise<void> {
  const launchCode = findInviteCodeInUrl((await getInitialURL()) ?? '');
  const code = launchCode ?? (await deviceStorage.readEntry(INVITE_ENTRY, inviteCodeSchema));
  if (code !== null) setPendingInvite(code);
}

/** Stores opened invites, so that they survive sign-in, profile setup and a restart. */
export function startInviteLinkListener(): Unsubscribe {
  restorePendingInvite().catch(reportError);
  const subscription = addEventListener('url', ({ url }) => {
    const code = findInviteCodeInUrl(url);
    if (code !== null) setPendingInvite(code);
  });
  return () => subscription.remove();
}

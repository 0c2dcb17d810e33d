import { useEffect, useState } from 'react';
import type { Account } from '@/features/auth';
import { restoreDrafts } from '@/features/composer';
import { restoreGroups, startGroupsSync } from '@/features/groups';
import { startMessaging, type MessagingClient } from '@/features/messages';
import { startBlockSync } from '@/features/moderation';
import { startDeviceRegistration } from '@/features/notifications';
import { startProfileSync } from '@/features/profile';
import { startConfigSync } from '@/features/remote-config';
import { restoreTagDirectories } from '@/features/tags';
import { startUnreadSync } from '@/features/unread';
import { queryClient } from '@/shared/api/queryClient';
import { useServices, type Services } from '@/shared/services/ServicesContext';
import { UserSession } from '@/shared/session/UserSession';
import { createUserStorage, eraseOtherUsers } from '@/shared/storage/scopes';

async function startFeatures(session: UserSession, services: Services): Promise<MessagingClient> {
  session.addCleanup(() => queryClient.clear());
  await Promise.all([
    eraseOtherUsers(session.userId),
    startProfileSync(session),
    startConfigSync(session),
    startBlockSync(session),
    restoreGroups(session),
    restoreDrafts(session),
    restoreTagDirectories(session),
  ]);
  const [messaging] = await Promise.all([
    startMessaging(session, services.messageGateway),
    startUnreadSync(session, services.messageGateway),
  ]);
  startDeviceRegistration(session, services.push);
  startGroupsSync(session);
  return messaging;
}

interface RunningSession {
  session: UserSession;
  messaging: MessagingClient;
}

/** Starts everything that belongs to a sign-in. Returns null until local state is restored. */
export function useSessionLifecycle({ userId, email }: Account): RunningSession | null {
  const services = useServices();
  const [result, setResult] = useState<RunningSession | { error: unknown } | null>(null);
  useEffect(() => {
    const session = new UserSession(userId, email, createUserStorage(userId));
    startFeatures(session, services).then(
      (messaging) => setResult({ session, messaging }),
      (error: unknown) => setResult({ error }),
    );
    return () => session.runCleanups();
  }, [userId, email, services]);
  if (result && 'error' in result) throw result.error;
  return result;
}

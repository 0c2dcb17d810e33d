import { onlineManager } from '@tanstack/react-query';
import { getMessageAuthor } from '@domain/profile';
import { formatCount } from '@domain/text';
import { subscribeToGroupRemoval } from '@/features/groups';
import { getProfile } from '@/features/profile';
import type { MessageGateway } from '@/shared/services/MessageGateway';
import type { UserSession } from '@/shared/session/UserSession';
import { showToast } from '@/shared/ui';
import { reportError } from '@/shared/utils/reportError';
import { MessagingClient } from './MessagingClient';

export async function startMessaging(
  session: UserSession,
  gateway: MessageGateway,
): Promise<MessagingClient> {
  const client = new MessagingClient({
    gateway,
    storage: session.storage,
    getAuthor: () => getMessageAuthor(getProfile()),
    isOnline: () => onlineManager.isOnline(),
    onError: reportError,
  });

  const damagedCount = await client.queue.restoreJobs();
  if (damagedCount > 0) {
    showToast(
      `${formatCount(damagedCount, 'unsent message')} couldn't be recovered from this device.`,
    );
  }

  session.addCleanup(() => client.queue.stopSending());
  session.addCleanup(onlineManager.subscribe(() => client.queue.resumeSending()));
  session.addCleanup(subscribeToGroupRemoval((groupId) => void client.purgeGroup(groupId)));
  client.queue.resumeSending();
  return client;
}

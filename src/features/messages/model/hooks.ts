import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { matchesFeed, type Feed } from '@domain/feed';
import { buildMessageFields, type Message } from '@domain/message';
import { getMessageAuthor } from '@domain/profile';
import { useProfile } from '@/features/profile';
import { useIsOnline } from '@/shared/hooks/deviceState';
import { useServices } from '@/shared/services/ServicesContext';
import { createRequiredContext } from '@/shared/utils/createRequiredContext';
import { reportError } from '@/shared/utils/reportError';
import type { MessagingClient } from './MessagingClient';
import type { SendJob } from './SendQueue';
import type { Anchor } from './timelineState';

export const [MessagingContext, useMessaging] =
  createRequiredContext<MessagingClient>('MessagingContext');

/** The arguments are read once. Key the calling component by `getFeedKey(feed)`. */
export function useTimeline(feed: Feed, getAnchor: () => Anchor | null) {
  const messaging = useMessaging();
  const isOnline = useIsOnline();
  const [timeline] = useState(() => messaging.createTimeline(feed, getAnchor));
  useEffect(() => timeline.startListening(), [timeline]);
  useEffect(() => {
    if (isOnline) timeline.retryRequests();
  }, [timeline, isOnline]);
  return { timeline, state: useStore(timeline.store) };
}

export function useSendJobs(): SendJob[] {
  return useStore(useMessaging().queue.store).jobs;
}

export interface OutgoingMessage {
  job: SendJob;
  /** The message as it will be stored, with the local time in place of the server's. */
  message: Message;
}

export function useOutgoingMessages(feed: Feed): OutgoingMessage[] {
  const jobs = useSendJobs();
  const profile = useProfile();
  return jobs
    .map((job) => {
      const fields = buildMessageFields(job.input, getMessageAuthor(profile));
      return { job, message: { ...fields, id: job.clientId, createdAt: job.queuedAt } };
    })
    .filter(({ message }) => matchesFeed(feed, message));
}

/** The live message, the cached one until the server answers, or undefined if neither exists. */
export function useLiveMessage(groupId: string, messageId: string): Message | undefined {
  const { messageGateway } = useServices();
  const messaging = useMessaging();
  const [message, setMessage] = useState(() => messaging.getCache(groupId).findMessage(messageId));
  useEffect(
    () =>
      messageGateway.subscribeToMessage(messageId, {
        next: (value) => setMessage(value ?? undefined),
        error: reportError,
      }),
    [messageGateway, messageId],
  );
  return message;
}

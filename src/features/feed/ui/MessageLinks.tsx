import { StyleSheet } from 'react-native';
import { formatCount } from '@domain/text';
import { useMessaging, type SendJob } from '@/features/messages';
import { Row, showToast, ThemedText } from '@/shared/ui';
import type { MessageRowData } from '../model/feedRows';
import { useRowContext } from '../model/rowContext';
import { RowLink } from './RowLink';

function describeFailure(job: SendJob, isChannelArchived: boolean): string {
  if (!job.isRefused) return "Couldn't reach Tagora.";
  return isChannelArchived ? 'This channel is archived.' : "You can't post here.";
}

function FailedSendLinks({ job }: { job: SendJob }) {
  const { queue } = useMessaging();
  const isChannelArchived = useRowContext().channels.some(
    ({ id, archived }) => id === job.input.channelId && archived,
  );
  function retryJob() {
    queue
      .enqueueMessage(job.clientId, job.input)
      .catch(() => showToast('Free some storage, then retry.'));
  }
  return (
    <Row wrap gap={16} style={styles.links}>
      <ThemedText role="alert" variant="caption" color="red">
        {describeFailure(job, isChannelArchived)}
      </ThemedText>
      <RowLink icon="refresh" label="Retry" color="orange" onPress={retryJob} />
      <RowLink
        icon="trash-outline"
        label="Discard"
        color="muted"
        onPress={() => queue.removeJobs(({ clientId }) => clientId === job.clientId)}
      />
    </Row>
  );
}

/** The links beneath a message: to its context and its replies, or the choices after a failure. */
export function MessageLinks({
  row: { message, job },
  channelName,
}: {
  row: MessageRowData;
  channelName: string;
}) {
  const { channelLabel, openContext, openThread } = useRowContext();
  if (job) return job.status === 'failed' ? <FailedSendLinks job={job} /> : null;
  if (channelLabel !== 'contextLink' && message.replyCount === 0) return null;
  return (
    <Row wrap gap={16} style={styles.links}>
      {channelLabel === 'contextLink' && (
        <RowLink
          icon="chatbubbles-outline"
          label={`${channelName} · Show in context`}
          color="muted"
          onPress={() => openContext(message)}
        />
      )}
      {message.replyCount > 0 && (
        <RowLink
          icon="return-down-forward"
          label={formatCount(message.replyCount, 'reply', 'replies')}
          color="orange"
          onPress={() => openThread(message)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ links: { maxWidth: '100%', paddingHorizontal: 4 } });

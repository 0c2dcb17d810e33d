import { useInfiniteQuery } from '@tanstack/react-query';
import { sumBy } from 'es-toolkit';
import type { Gig } from '@domain/gigs';
import { formatCount } from '@domain/text';
import { useAction } from '@/shared/hooks/useAction';
import {
  ActionBar,
  ActionButton,
  Avatar,
  Column,
  EmptyState,
  ListRow,
  PagedList,
  requestConfirmation,
  ScreenFrame,
  SectionHeading,
} from '@/shared/ui';
import { getInterestsQuery } from '../api/gigQueries';
import { closeGig } from '../api/gigWrites';
import { GigDetails } from './GigSummary';

export function PosterView({ gig }: { gig: Gig }) {
  const query = useInfiniteQuery(getInterestsQuery(gig));
  const closing = useAction(() => closeGig(gig.id));
  const loadedCount = sumBy(query.data?.pages ?? [], ({ items }) => items.length);
  const isOpen = gig.status === 'open';

  function confirmClosing() {
    requestConfirmation({
      title: 'Close this gig?',
      text: "Nobody else can express interest, and you can't reopen it.",
      confirmLabel: 'Close it',
      onConfirm: closing.runAction,
    });
  }

  return (
    <ScreenFrame
      title="Your gig"
      footer={
        <ActionBar>
          <ActionButton
            size="large"
            kind="outlined"
            label={isOpen ? 'Close gig' : 'This gig is closed'}
            isDisabled={!isOpen}
            isBusy={closing.isPending}
            onPress={confirmClosing}
          />
        </ActionBar>
      }
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        header={
          <Column gap={14}>
            <GigDetails gig={gig} />
            {loadedCount > 0 && (
              <SectionHeading>{`${query.hasNextPage ? 'At least ' : ''}${formatCount(loadedCount, 'interested member')}`}</SectionHeading>
            )}
          </Column>
        }
        renderItem={({ userName, note }) => (
          <ListRow
            title={userName}
            description={note}
            leading={<Avatar name={userName} size="member" />}
          />
        )}
        emptyState={
          <EmptyState
            icon="hand-right-outline"
            title="No interest yet"
            text="Members who are interested will show here with their notes."
          />
        }
      />
    </ScreenFrame>
  );
}

import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { gigNoteSchema, type Gig } from '@domain/gigs';
import { LIMITS } from '@domain/limits';
import { useProfile } from '@/features/profile';
import { useAction } from '@/shared/hooks/useAction';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';
import {
  ActionButton,
  FormField,
  OptionRow,
  QueryFallback,
  ScrollScreen,
  SubmitButton,
} from '@/shared/ui';
import { getOwnInterestQuery } from '../api/gigQueries';
import { expressInterest, withdrawInterest } from '../api/gigWrites';
import { GigDetails } from './GigSummary';

const formSchema = z.object({ note: gigNoteSchema });

export function MemberView({ gig }: { gig: Gig }) {
  const profile = useProfile();
  const interestQuery = useQuery(getOwnInterestQuery(gig.id, profile.id));
  const interest = interestQuery.data;
  const canExpress = interest === null && gig.status === 'open';
  const withdrawal = useAction(() => withdrawInterest(gig.id, profile.id));
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { note: '' },
    onSubmit: ({ note }) => expressInterest(gig, profile, note),
  });
  useDiscardGuard({ ...form, isDirty: form.isDirty && canExpress });
  return (
    <ScrollScreen
      title="Gig"
      gap={22}
      footer={
        interest ? (
          <ActionButton
            size="large"
            kind="outlined"
            label="Withdraw interest"
            isBusy={withdrawal.isPending}
            onPress={withdrawal.runAction}
          />
        ) : (
          <SubmitButton
            form={form}
            label={gig.status === 'open' ? "I'm interested" : 'This gig is closed'}
            isDisabled={!canExpress}
          />
        )
      }
    >
      <GigDetails gig={gig} />
      {interest === undefined && <QueryFallback query={interestQuery} />}
      {interest && (
        <OptionRow
          icon="checkmark-circle-outline"
          title={`${gig.posterName} knows you're interested`}
          description={interest.note || undefined}
        />
      )}
      {canExpress && (
        <FormField
          control={form.control}
          name="note"
          label="Your note"
          hint="Only the poster sees it. Say how they can reach you."
          multiline
          lengthLimit={LIMITS.gigNote.max}
        />
      )}
    </ScrollScreen>
  );
}

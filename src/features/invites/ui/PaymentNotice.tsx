import { formatPrice, type PaidPlan } from '@domain/billing';
import { useFlags } from '@/features/remote-config';
import { refreshCallable } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import type { Billing } from '@/shared/services/Billing';
import { useServices } from '@/shared/services/ServicesContext';
import { ActionButton, Notice, showToast, ThemedText } from '@/shared/ui';

interface Props {
  groupId: string;
  plans: PaidPlan[];
}

function PaymentButtons({ groupId, plans, billing }: Props & { billing: Billing }) {
  const payment = useAction(async (startPayment: () => Promise<void>) => {
    await startPayment();
    if ((await billing.getStatus(groupId)) === 'paid') await refreshCallable('previewInvite');
    else showToast('No completed payment was found for this group');
  });
  return (
    <>
      {plans.map((plan) => (
        <ActionButton
          key={plan.id}
          label={`Pay ${formatPrice(plan)}`}
          isBusy={payment.isPending}
          onPress={() => payment.runAction(() => billing.purchase(plan.id))}
        />
      ))}
      <ActionButton
        label="Restore a purchase"
        kind="plain"
        isDisabled={payment.isPending}
        onPress={() => payment.runAction(() => billing.restore())}
      />
    </>
  );
}

export function PaymentNotice(props: Props) {
  const { billing } = useServices();
  const { paidGroups } = useFlags();
  return (
    <Notice
      icon="card-outline"
      title="This is a paid group"
      text="Joining takes a completed payment or an active subscription."
    >
      {billing && paidGroups ? (
        <PaymentButtons {...props} billing={billing} />
      ) : (
        <ThemedText>{"You can't pay in the app yet. Ask the group's creator."}</ThemedText>
      )}
    </Notice>
  );
}

import { z } from 'zod';
import { timestampSchema } from './primitives';

export const paidPlanSchema = z.object({
  id: z.string(),
  kind: z.enum(['oneoff', 'subscription']),
  amountMinor: z.int().nonnegative(),
  currency: z.string().regex(/^[A-Za-z]{3}$/),
  interval: z.enum(['month', 'year']).nullable(),
});
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const entitlementSchema = z.object({
  kind: paidPlanSchema.shape.kind,
  status: z.string(),
  expiresAt: timestampSchema.nullable(),
});
type Entitlement = z.infer<typeof entitlementSchema>;

export function isEntitlementValid({ kind, status, expiresAt }: Entitlement, now: number): boolean {
  if (kind === 'oneoff') return status === 'completed';
  return status === 'active' && expiresAt !== null && expiresAt > now;
}

export function formatPrice({ amountMinor, currency, interval }: PaidPlan): string {
  const formatter = new Intl.NumberFormat('en', { style: 'currency', currency });
  const { maximumFractionDigits = 2 } = formatter.resolvedOptions();
  const amount = formatter.format(amountMinor / 10 ** maximumFractionDigits);
  return interval === null ? amount : `${amount} a ${interval}`;
}

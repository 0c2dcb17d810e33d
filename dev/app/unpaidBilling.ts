import type { Billing } from '@/shared/services/Billing';

/** Takes no payment, so every group stays "not paid". */
export const unpaidBilling: Billing = {
  getStatus: async () => 'not paid',
  purchase: async () => {},
  restore: async () => {},
};

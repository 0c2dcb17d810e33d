/** A payment provider. The server, not this interface, decides whether a user may join. */
export interface Billing {
  getStatus(groupId: string): Promise<'paid' | 'not paid'>;
  purchase(planId: string): Promise<void>;
  restore(): Promise<void>;
}

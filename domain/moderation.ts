import { z } from 'zod';

export const reportReasonSchema = z.enum(['spam', 'harassment', 'inappropriate', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam or a scam',
  harassment: 'Harassment or hate',
  inappropriate: 'Sexual or violent content',
  other: 'Something else',
};

/** What admins see of a message's reports. Reporters stay anonymous. */
export const reportSummarySchema = z.object({
  messageId: z.string(),
  authorName: z.string(),
  text: z.string(),
  reasons: z.array(reportReasonSchema),
  reporterCount: z.int(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

export const blockSchema = z.object({ blockedId: z.string(), blockedName: z.string() });
export type Block = z.infer<typeof blockSchema>;

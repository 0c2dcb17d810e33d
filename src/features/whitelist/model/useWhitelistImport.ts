import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { formatNumber } from '@domain/text';
import { parseEmailList } from '@domain/whitelist';
import { callFunction, refreshCallable } from '@/shared/api/callables';
import { useSchemaForm } from '@/shared/hooks/useSchemaForm';

export interface ImportProgress {
  totalCount: number;
  processedCount: number;
  addedCount: number;
  rejected: string[];
}

const formSchema = z.object({
  list: z.string().transform((text, context) => {
    const list = parseEmailList(text);
    const emailCount = list.emails.length;
    if (emailCount === 0) context.addIssue('No address found. They look like name@example.com.');
    if (emailCount > LIMITS.whitelistImportSize) {
      context.addIssue(
        `That's ${formatNumber(emailCount)} addresses. Add up to ${formatNumber(LIMITS.whitelistImportSize)} at a time.`,
      );
    }
    return list;
  }),
});

/** Uploads in batches. Adding an address twice is harmless, so a failed import can be repeated. */
export function useWhitelistImport(groupId: string) {
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { list: '' },
    async onSubmit({ list: { emails, rejected } }) {
      const current = { totalCount: emails.length, processedCount: 0, addedCount: 0, rejected };
      setProgress({ ...current });
      for (const batch of chunk(emails, LIMITS.whitelistBatchSize)) {
        const { addedCount } = await callFunction('addWhitelistEmails', { groupId, emails: batch });
        current.addedCount += addedCount;
        current.processedCount += batch.length;
        setProgress({ ...current });
      }
      await refreshCallable('listWhitelist');
    },
  });
  return {
    form,
    progress,
    isComplete: progress !== null && progress.processedCount === progress.totalCount,
  };
}

import { formatCount, formatNumber } from '@domain/text';
import { ActionButton, Notice, OptionRow, ThemedText } from '@/shared/ui';
import { copyText } from '@/shared/utils/clipboard';
import type { ImportProgress } from '../model/useWhitelistImport';

const MAX_LISTED_REJECTS = 100;

export function ImportReport({
  progress: { totalCount, addedCount, rejected },
}: {
  progress: ImportProgress;
}) {
  const unlistedCount = rejected.length - MAX_LISTED_REJECTS;
  return (
    <>
      <OptionRow
        icon="checkmark-circle-outline"
        title={`Added ${formatCount(addedCount, 'address', 'addresses')}`}
        description={
          addedCount < totalCount
            ? `${formatNumber(totalCount - addedCount)} already on the list`
            : 'They still need an invite link to join.'
        }
      />
      {rejected.length > 0 && (
        <Notice
          icon="alert-circle-outline"
          title={`Couldn't read ${formatCount(rejected.length, 'entry', 'entries')}`}
          text="Correct these and add them again."
        >
          {rejected.slice(0, MAX_LISTED_REJECTS).map((entry) => (
            <ThemedText key={entry} numberOfLines={2}>
              {entry}
            </ThemedText>
          ))}
          {unlistedCount > 0 && (
            <ThemedText color="muted">{`and ${formatNumber(unlistedCount)} more`}</ThemedText>
          )}
          <ActionButton
            label="Copy them"
            kind="outlined"
            icon="copy-outline"
            onPress={() => void copyText(rejected.join('\n'))}
          />
        </Notice>
      )}
    </>
  );
}

import { StyleSheet } from 'react-native';
import { LIMITS } from '@domain/limits';
import { formatNumber } from '@domain/text';
import { GUTTER } from '@/shared/theme';
import { Column, FieldError, Row, ThemedText } from '@/shared/ui';
import { inspectDraft } from '../model/composerCommands';
import { useDraft } from '../model/draftStore';

const COUNTER_THRESHOLD = LIMITS.messageLength - 400;

/** The draft's length when it nears the limit, and the limit that it exceeds, if any. */
export function LimitNotice({ draftKey }: { draftKey: string }) {
  const notice = useDraft(draftKey, (draft) => {
    const { length, limitError } = inspectDraft(draft);
    return limitError !== null || length >= COUNTER_THRESHOLD ? { length, limitError } : null;
  });
  if (!notice) return null;
  return (
    <Row style={styles.row}>
      <Column fill>
        <FieldError>{notice.limitError}</FieldError>
      </Column>
      <ThemedText variant="meta" color="muted">
        {`${formatNumber(notice.length)}/${formatNumber(LIMITS.messageLength)}`}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end', paddingHorizontal: GUTTER } });

import { formatNumber } from '@domain/text';
import type { GroupScreenProps } from '@/features/groups';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import {
  ActionButton,
  FormField,
  ProgressBar,
  ScrollScreen,
  SubmitButton,
  ThemedText,
} from '@/shared/ui';
import { useWhitelistImport } from './model/useWhitelistImport';
import { ImportReport } from './ui/ImportReport';

export function WhitelistImportScreen({ navigation, group }: GroupScreenProps<'WhitelistImport'>) {
  const { form, progress, isComplete } = useWhitelistImport(group.id);
  useDiscardGuard({ ...form, isDirty: form.isDirty && !isComplete });

  if (progress && isComplete) {
    return (
      <ScrollScreen
        title="Add addresses"
        footer={<ActionButton label="Done" size="large" onPress={navigation.goBack} />}
      >
        <ImportReport progress={progress} />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title="Add addresses"
      footer={<SubmitButton form={form} label="Add to whitelist" />}
    >
      <FormField
        control={form.control}
        name="list"
        label="Email addresses"
        placeholder={'asha@example.com\nRavi Menon <ravi@example.com>'}
        hint="Type one, or paste a list, spreadsheet rows or an email's recipients."
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      {progress && (
        <>
          <ProgressBar fraction={progress.processedCount / progress.totalCount} />
          <ThemedText role="status" variant="caption" color="muted">
            {`${formatNumber(progress.processedCount)} of ${formatNumber(progress.totalCount)} saved`}
          </ThemedText>
        </>
      )}
    </ScrollScreen>
  );
}

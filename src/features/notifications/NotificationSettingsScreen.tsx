import { useState } from 'react';
import type { NotificationPreferences } from '@domain/group';
import { TAG_LIST_LIMITS } from '@domain/tagList';
import { formatTags } from '@domain/tags';
import { updatePreferences, type GroupScreenProps } from '@/features/groups';
import { TagListSheet, useTagCompletion } from '@/features/tags';
import { useAction } from '@/shared/hooks/useAction';
import { ChoiceGroup, OptionRow, ScrollScreen, SwitchRow } from '@/shared/ui';
import { PermissionNotice } from './ui/PermissionNotice';

const MODE_OPTIONS = [
  { value: 'all', label: 'All', hint: 'Every message in this group alerts you.' },
  {
    value: 'mentions',
    label: 'Mentions only',
    hint: 'You hear only when someone picks you with @.',
  },
  { value: 'off', label: 'Off', hint: 'No alerts. Messages still count as unread.' },
] as const;

export function NotificationSettingsScreen({ group }: GroupScreenProps<'NotificationSettings'>) {
  const { membership } = group;
  const { notifyMode, notifyRelevant, silencedTags } = membership;
  const [isEditingTags, setIsEditingTags] = useState(false);
  const getSuggestions = useTagCompletion(group.id, isEditingTags);
  const update = useAction((change: Partial<NotificationPreferences>) =>
    updatePreferences(membership, change),
  );
  return (
    <ScrollScreen title="Notifications" subtitle={group.name} gap={16}>
      <PermissionNotice />
      <ChoiceGroup
        label="Alert me for"
        options={MODE_OPTIONS}
        value={notifyMode}
        onChange={(mode) => update.runAction({ notifyMode: mode })}
      />
      {notifyMode === 'mentions' && (
        <SwitchRow
          icon="sparkles-outline"
          title="Also for my interests"
          description="Messages that land in your Relevant tab."
          isOn={notifyRelevant}
          onChange={(isOn) => update.runAction({ notifyRelevant: isOn })}
        />
      )}
      <OptionRow
        icon="volume-mute-outline"
        title="Silenced tags"
        description={silencedTags.length === 0 ? 'None yet' : formatTags(silencedTags)}
        onPress={() => setIsEditingTags(true)}
      />
      {isEditingTags && (
        <TagListSheet
          title="Silenced tags"
          subtitle="A message with only these tags arrives without sound or a banner, and still counts as unread."
          fieldLabel="Add tags"
          tags={silencedTags}
          limit={TAG_LIST_LIMITS.silencedTags}
          getSuggestions={getSuggestions}
          onSave={(tags) => updatePreferences(membership, { silencedTags: tags })}
          onClose={() => setIsEditingTags(false)}
        />
      )}
    </ScrollScreen>
  );
}

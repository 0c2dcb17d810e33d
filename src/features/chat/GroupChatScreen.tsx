import { useState } from 'react';
import type { MessageInput } from '@domain/message';
import { Composer } from '@/features/composer';
import { useChannels, type GroupScreenProps } from '@/features/groups';
import { useProfile } from '@/features/profile';
import { IconButton, ScreenFrame, showToast } from '@/shared/ui';
import { isHiddenByTab, type ChatTab } from './model/chatTab';
import { ChatTabs } from './ui/ChatTabs';
import { PinnedBanner } from './ui/PinnedBanner';
import { TabContent } from './ui/TabContent';

export function GroupChatScreen({ navigation, route, group }: GroupScreenProps<'GroupChat'>) {
  const groupId = group.id;
  const profile = useProfile();
  const channels = useChannels(groupId);
  const [tab, setTab] = useState<ChatTab>({ kind: route.params.initialTab ?? 'all' });
  const [pickedChannelId, setPickedChannelId] = useState<string>();
  const pickedChannel =
    channels.find(({ id, archived }) => id === pickedChannelId && !archived) ?? channels[0];

  function selectChannel(channelId: string) {
    setPickedChannelId(channelId);
    if (tab.kind === 'channel') setTab({ kind: 'channel', channelId });
  }

  function explainHiddenMessage(input: MessageInput) {
    if (isHiddenByTab(tab, input, profile))
      showToast("Your message is in All. It doesn't match this tab.");
  }

  return (
    <ScreenFrame
      title={group.name}
      actions={
        <>
          <IconButton
            icon="pricetags-outline"
            label="Browse tags"
            onPress={() => navigation.navigate('TagDirectory', { groupId })}
          />
          <IconButton
            icon="grid-outline"
            label="Group apps"
            onPress={() => navigation.navigate('GroupApps', { groupId })}
          />
          <IconButton
            icon="settings-outline"
            label="Group settings"
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        </>
      }
      footer={
        <Composer
          groupId={groupId}
          parentId={null}
          channelId={tab.kind === 'channel' ? tab.channelId : pickedChannel?.id}
          onSelectChannel={selectChannel}
          onQueued={explainHiddenMessage}
        />
      }
    >
      <ChatTabs groupId={groupId} channels={channels} selectedTab={tab} onSelect={setTab} />
      {group.pinCount > 0 && <PinnedBanner group={group} />}
      <TabContent group={group} tab={tab} />
    </ScreenFrame>
  );
}

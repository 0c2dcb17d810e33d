import { useState } from 'react';
import type { GroupScreenProps } from '@/features/groups';
import { callFunction, refreshCallable, useCallablePages } from '@/shared/api/callables';
import { useAction } from '@/shared/hooks/useAction';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';
import {
  EmptyState,
  FloatingButton,
  IconButton,
  ListRow,
  Notice,
  PagedList,
  requestConfirmation,
  ScreenFrame,
  SearchField,
} from '@/shared/ui';

export function WhitelistScreen({ navigation, group }: GroupScreenProps<'Whitelist'>) {
  const groupId = group.id;
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const query = useCallablePages('listWhitelist', [groupId, search], (cursor) =>
    callFunction('listWhitelist', { groupId, search, cursor }),
  );
  const removeEmail = useAction(async (email: string) => {
    await callFunction('removeWhitelistEmail', { groupId, email });
    await refreshCallable('listWhitelist');
  });

  function confirmRemoval(email: string) {
    requestConfirmation({
      title: `Remove ${email}?`,
      text: 'If they have already joined, they stay a member. You can remove them under Members.',
      confirmLabel: 'Remove from list',
      isDestructive: true,
      onConfirm: () => removeEmail.runAction(email),
    });
  }

  return (
    <ScreenFrame title="Whitelist" subtitle={group.name}>
      <SearchField label="Search addresses" value={searchText} onChange={setSearchText} />
      <PagedList
        query={query}
        getKey={({ email }) => email}
        header={
          group.joinMode === 'link' ? (
            <Notice
              icon="information-circle-outline"
              title="The list isn't in use"
              text="Anyone with a link can join until the creator switches to whitelist only."
            />
          ) : undefined
        }
        renderItem={({ email }) => (
          <ListRow
            title={email}
            trailing={
              <IconButton
                icon="trash-outline"
                size={20}
                label={`Remove ${email}`}
                onPress={() => confirmRemoval(email)}
              />
            }
          />
        )}
        emptyState={
          search === '' ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title="Nobody is listed yet"
              text="Tap + to add one address or paste a whole list."
            />
          ) : (
            <EmptyState
              icon="search-outline"
              title="No address starts like that"
              text="Search by the first letters of the address."
            />
          )
        }
      />
      <FloatingButton
        icon="add"
        label="Add addresses"
        onPress={() => navigation.navigate('WhitelistImport', { groupId })}
      />
    </ScreenFrame>
  );
}

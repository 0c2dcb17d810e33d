import type { GroupJoinMode } from '@domain/group';
import { LIMITS } from '@domain/limits';
import { ChoiceGroup } from '@/shared/ui';

export const GROUP_NAME_FIELD = {
  name: 'name',
  label: 'Group name',
  autoCapitalize: 'words',
  lengthLimit: LIMITS.groupName.max,
} as const;

export const GROUP_DESCRIPTION_FIELD = {
  name: 'description',
  label: 'Description',
  hint: 'Optional. People see it before they join.',
  multiline: true,
  lengthLimit: LIMITS.groupDescription.max,
} as const;

const JOIN_MODE_OPTIONS = [
  {
    value: 'link',
    label: 'Anyone with a link',
    hint: 'Everyone who has a valid invite link can join.',
  },
  {
    value: 'whitelist',
    label: 'Whitelist only',
    hint: 'Joining takes an invite link and an email address that an admin has listed.',
  },
] as const;

export function JoinModeChoice(props: {
  value: GroupJoinMode;
  onChange: (joinMode: GroupJoinMode) => void;
}) {
  return <ChoiceGroup {...props} label="Who can join" options={JOIN_MODE_OPTIONS} />;
}

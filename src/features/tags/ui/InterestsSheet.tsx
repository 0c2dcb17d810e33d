import { TAG_LIST_LIMITS } from '@domain/tagList';
import { replaceInterests, useProfile } from '@/features/profile';
import { TagListSheet } from './TagListSheet';

interface Props {
  getSuggestions?: (prefix: string) => string[];
  onClose: () => void;
}

export function InterestsSheet(props: Props) {
  const { id, interests } = useProfile();
  return (
    <TagListSheet
      {...props}
      title="Your interests"
      subtitle="They apply in all your groups. Only you can see them."
      fieldLabel="Add interests"
      tags={interests}
      limit={TAG_LIST_LIMITS.interests}
      onSave={(tags) => replaceInterests(id, tags)}
    />
  );
}

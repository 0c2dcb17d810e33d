import type { GroupTag } from '@domain/tagDirectory';
import { formatCount, formatNumber } from '@domain/text';
import { toggleInterest, useProfile } from '@/features/profile';
import { useAction } from '@/shared/hooks/useAction';
import { Chip, Row } from '@/shared/ui';

/** One tap follows or unfollows a tag. */
export function InterestToggles({ tags }: { tags: GroupTag[] }) {
  const { interests } = useProfile();
  const toggle = useAction(toggleInterest);
  return (
    <Row wrap>
      {tags.map(({ tag, useCount }) => {
        const isFollowed = interests.includes(tag);
        return (
          <Chip
            key={tag}
            role="checkbox"
            aria-checked={isFollowed}
            aria-label={`#${tag}, ${formatCount(useCount, 'message')}`}
            label={`#${tag}`}
            detail={formatNumber(useCount)}
            icon={isFollowed ? 'checkmark' : 'add'}
            kind={isFollowed ? 'filled' : 'quiet'}
            onPress={() => toggle.runAction(tag)}
          />
        );
      })}
    </Row>
  );
}

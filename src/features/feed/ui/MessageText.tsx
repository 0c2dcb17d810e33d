import { Text } from 'react-native';
import { getAddedTags, type Message } from '@domain/message';
import { useProfile } from '@/features/profile';
import { createStyleHook, RADII, TOUCH_TARGET } from '@/shared/theme';
import { Row, ThemedText, Touchable } from '@/shared/ui';
import { openLink } from '@/shared/utils/openLink';
import { splitIntoSegments } from '../model/textSegments';

interface Props {
  message: Message;
  /** Whether the text is drawn on the orange fill. */
  isOnFill?: boolean;
  numberOfLines?: number;
  /** Without it nothing is tappable, for text that lies inside a button. */
  onTagPress?: (tag: string) => void;
  onLongPress?: () => void;
}

/** A message's text with its tags, mentions and links, then the tags added by retagging. */
export function MessageText({ message, isOnFill, numberOfLines, onTagPress, onLongPress }: Props) {
  const styles = useStyles();
  const { interests } = useProfile();
  const addedTags = getAddedTags(message);
  const matchStyle = isOnFill ? styles.matchOnFill : styles.match;
  return (
    <>
      <ThemedText color={isOnFill ? 'onFill' : 'ink'} numberOfLines={numberOfLines}>
        {splitIntoSegments(message.text).map(({ kind, text, target }, index) => {
          if (kind === 'plain') return text;
          const isMatch = kind === 'tag' && interests.includes(target);
          const openTarget = kind === 'tag' ? onTagPress : openLink;
          const linkProps = onTagPress &&
            kind !== 'mention' && {
              role: 'link' as const,
              onPress: () => openTarget?.(target),
              onLongPress,
            };
          return (
            <Text
              key={index}
              {...linkProps}
              testID={isMatch ? 'matching-tag' : undefined}
              style={[styles[kind], isOnFill && styles.onFill, isMatch && matchStyle]}
            >
              {text}
            </Text>
          );
        })}
      </ThemedText>
      {addedTags.length > 0 && (
        <Row wrap gap={6} style={styles.addedTags}>
          {addedTags.map((tag) => {
            const chip = (
              <ThemedText
                key={tag}
                variant="label"
                style={[
                  styles.tag,
                  styles.addedTag,
                  isOnFill && styles.onFill,
                  interests.includes(tag) && matchStyle,
                ]}
              >
                {`#${tag}`}
              </ThemedText>
            );
            if (!onTagPress) return chip;
            return (
              <Touchable key={tag} onPress={() => onTagPress(tag)} style={styles.addedTagTarget}>
                {chip}
              </Touchable>
            );
          })}
        </Row>
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  tag: { color: palette.orange, fontWeight: '600', borderRadius: 4 },
  mention: { color: palette.blue, fontWeight: '700' },
  link: { color: palette.blue, textDecorationLine: 'underline' },
  onFill: { color: palette.onFill, borderColor: palette.onFill },
  match: { backgroundColor: palette.tagHighlight },
  matchOnFill: { backgroundColor: palette.onFillHighlight },
  addedTags: { rowGap: 6, marginTop: 6 },
  addedTagTarget: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -10,
    justifyContent: 'center',
  },
  addedTag: {
    overflow: 'hidden',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: palette.accentOutline,
  },
}));

import { createStyleHook, RADII, TOUCH_TARGET } from '@/shared/theme';
import { Icon, Touchable } from '@/shared/ui';
import { inspectDraft } from '../model/composerCommands';
import { useDraft } from '../model/draftStore';

export function SendButton({ draftKey, onPress }: { draftKey: string; onPress: () => void }) {
  const styles = useStyles();
  const canSend = useDraft(draftKey, (draft) => {
    const { length, limitError } = inspectDraft(draft);
    return length > 0 && limitError === null;
  });
  return (
    <Touchable
      aria-label="Send"
      disabled={!canSend}
      onPress={onPress}
      style={[styles.button, canSend && styles.enabled]}
    >
      <Icon name="arrow-up" size={20} color={canSend ? 'onFill' : 'inactiveInk'} />
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: palette.inactiveFill,
  },
  enabled: { backgroundColor: palette.accent },
}));

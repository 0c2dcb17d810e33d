import { createStyleHook, RADII, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChoiceGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; hint?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  const styles = useStyles();
  const hint = options.find((option) => option.value === value)?.hint;
  return (
    <Column gap={8}>
      <ThemedText variant="label">{label}</ThemedText>
      <Row role="radiogroup" aria-label={label} gap={10} style={styles.group}>
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.choice, isChecked && styles.checked]}
            >
              <ThemedText
                variant={isChecked ? 'strong' : 'body'}
                color={isChecked ? 'orange' : 'muted'}
                isCentered
              >
                {option.label}
              </ThemedText>
            </Touchable>
          );
        })}
      </Row>
      {hint !== undefined && (
        <ThemedText variant="caption" color="muted">
          {hint}
        </ThemedText>
      )}
    </Column>
  );
}

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={useStyles().checkbox}
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        color={isChecked ? 'accent' : 'glyph'}
      />
      <ThemedText>{label}</ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  group: { alignItems: 'stretch' },
  choice: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: palette.inactiveFill,
  },
  checked: { borderColor: palette.accent, backgroundColor: palette.accentWash },
  checkbox: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
}));

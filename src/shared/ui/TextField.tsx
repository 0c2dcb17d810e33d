import { useState, type ComponentType, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, RADII, usePalette } from '../theme';
import { Column, Row } from './layout';
import { ThemedText } from './ThemedText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Shown as a counter. Longer text is reported by validation, never truncated. */
  lengthLimit?: number;
  trailing?: ReactNode;
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, lengthLimit, trailing, InputComponent = TextInput, ...input } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap={8}>
      <Row style={styles.labelRow}>
        <ThemedText variant="label">{label}</ThemedText>
        {lengthLimit !== undefined && (
          <ThemedText
            variant="meta"
            color="muted"
          >{`${input.value?.length ?? 0}/${lengthLimit}`}</ThemedText>
        )}
      </Row>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <InputComponent
          aria-label={label}
          placeholderTextColor={palette.muted}
          {...input}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {error ? (
        <FieldError>{error}</FieldError>
      ) : (
        hint && (
          <ThemedText variant="caption" color="muted">
            {hint}
          </ThemedText>
        )
      )}
    </Column>
  );
}

export function FieldError({ children }: { children: string | null | undefined }) {
  if (!children) return null;
  return (
    <ThemedText role="alert" variant="caption" color="red">
      {children}
    </ThemedText>
  );
}

/** The failure of a whole submission, as opposed to one field's. */
export function FormError({ children }: { children: string | null | undefined }) {
  const styles = useStyles();
  if (!children) return null;
  return (
    <View style={styles.formError}>
      <ThemedText role="alert" variant="caption" color="red" isCentered>
        {children}
      </ThemedText>
    </View>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      // Leaving an untouched field is not an error yet; submitting reports it.
      onBlur={fieldState.isDirty ? field.onBlur : undefined}
      error={fieldState.error?.message}
    />
  );
}

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;

const useStyles = createStyleHook((palette) => ({
  labelRow: { justifyContent: 'space-between' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: palette.inputOutline,
    backgroundColor: palette.panel,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalid: { borderColor: palette.red, boxShadow: `0 0 0 1px ${palette.red}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 16,
    fontSize: 16,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 132,
    maxHeight: 240,
    paddingVertical: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  formError: { padding: 12, borderRadius: RADII.strip, backgroundColor: palette.quietFill },
}));

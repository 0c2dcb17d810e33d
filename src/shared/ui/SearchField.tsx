import { TextInput } from 'react-native';
import { createStyleHook, GUTTER, RADII, TOUCH_TARGET, usePalette } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props) {
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <Icon name="search" color="hint" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().muted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  box: {
    marginHorizontal: GUTTER,
    marginVertical: 8,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: palette.inputOutline,
    backgroundColor: palette.faintFill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: 16,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

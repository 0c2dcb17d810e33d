import { Platform, Switch } from 'react-native';
import { usePalette } from '../theme';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';

interface Props {
  icon: IconName;
  title: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...row }: Props) {
  const palette = usePalette();
  return (
    <OptionRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: palette.accent, false: palette.inputOutline }}
          thumbColor={palette.onFill}
          {...Platform.select({ web: { activeThumbColor: palette.onFill } })}
        />
      }
    />
  );
}

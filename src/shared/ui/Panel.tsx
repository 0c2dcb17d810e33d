import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook, RADII } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'aria-label' | 'testID'> {
  kind?: 'flat' | 'raised' | 'accent';
  onPress?: () => void;
}

export function Panel({ kind = 'flat', onPress, style, ...props }: PropsWithChildren<Props>) {
  const styles = useStyles();
  const panelStyle = [styles.flat, styles[kind], style];
  if (onPress) return <Touchable {...props} onPress={onPress} style={panelStyle} />;
  return <View {...props} style={panelStyle} />;
}

interface NoticeProps {
  icon: IconName;
  title: string;
  text: string;
  children?: ReactNode;
}

export function Notice({ icon, title, text, children }: NoticeProps) {
  return (
    <Panel kind="accent">
      <Row>
        <Icon name={icon} color="accent" />
        <ThemedText variant="title">{title}</ThemedText>
      </Row>
      <ThemedText color="muted">{text}</ThemedText>
      {children}
    </Panel>
  );
}

const useStyles = createStyleHook((palette) => ({
  flat: {
    gap: 8,
    padding: 16,
    borderWidth: 1,
    borderRadius: RADII.panel,
    borderColor: palette.outline,
    backgroundColor: palette.panel,
  },
  raised: { boxShadow: palette.raisedShadow },
  accent: { backgroundColor: palette.accentWash, borderColor: palette.accentOutline },
}));

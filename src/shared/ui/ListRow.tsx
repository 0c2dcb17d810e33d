import type { ReactNode } from 'react';
import { createStyleHook } from '../theme';
import { Column, Row } from './layout';
import { ThemedText } from './ThemedText';

interface Props {
  title: string;
  description?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({ title, description, leading, trailing }: Props) {
  return (
    <Row testID="list-row" gap={12} style={useStyles().row}>
      {leading}
      <Column fill>
        <ThemedText variant="input" numberOfLines={2}>
          {title}
        </ThemedText>
        {description ? <ThemedText color="muted">{description}</ThemedText> : null}
      </Column>
      {trailing}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { minHeight: 60, paddingVertical: 7, borderBottomWidth: 1, borderColor: palette.rule },
}));

import { ActionSheet } from './ActionSheet';
import type { SheetProps } from './Sheet';

interface Props<Id> extends SheetProps {
  options: { id: Id; name: string }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

export function SelectionSheet<Id>({ options, selectedId, onSelect, ...sheet }: Props<Id>) {
  return (
    <ActionSheet
      {...sheet}
      actions={options.map(({ id, name }) => ({
        icon: id === selectedId ? 'checkmark-circle' : 'ellipse-outline',
        label: name,
        onPress: () => onSelect(id),
      }))}
    />
  );
}

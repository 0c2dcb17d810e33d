import { useState } from 'react';
import { Icon, OptionRow, SelectionSheet } from '@/shared/ui';

interface Props<Id> {
  label: string;
  options: { id: Id; name: string }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

export function GroupPicker<Id extends string | null>({
  label,
  options,
  selectedId,
  onSelect,
}: Props<Id>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <OptionRow
        icon="people-outline"
        title={options.find(({ id }) => id === selectedId)?.name ?? ''}
        description={label}
        trailing={<Icon name="chevron-down" color="hint" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectionSheet
          title={label}
          options={options}
          selectedId={selectedId}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

const MAX_OPTION_COUNT = 4;

export interface Option {
  value: string;
  label: string;
  description: string;
}

interface OptionSearchRowProps {
  label: string;
  icon: LucideIcon;
  searchLabel: string;
  noMatchMessage: string;
  value: string;
  valueLabel: string;
  /** Receives trimmed text; for empty text it returns the suggested options. */
  findOptions: (text: string) => Option[];
  onChange: (value: string) => void;
}

function OptionSearch(props: OptionSearchRowProps): ReactElement {
  const { searchLabel, noMatchMessage, value, findOptions, onChange } = props;
  const [text, setText] = useState('');
  const options = findOptions(text.trim()).slice(0, MAX_OPTION_COUNT);

  return (
    <>
      <SearchField label={searchLabel} value={text} onChangeText={setText} maxLength={60} />
      {options.length === 0 ? (
        <Text tone="muted" className="py-4 text-center">
          {noMatchMessage}
        </Text>
      ) : (
        <ListGroup>
          {options.map((option) => (
            <OptionRow
              key={option.value}
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

/** A row that opens a sheet for choosing from a list too long to scroll. */
export function OptionSearchRow(props: OptionSearchRowProps): ReactElement {
  const { label, icon, valueLabel, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(value: string): void {
    onChange(value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow label={label} icon={icon} value={valueLabel} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <OptionSearch {...props} onChange={selectValue} />
        </Sheet>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { useKeepFieldVisible } from '@/components/ui/FormBody';
import { ListGroup } from '@/components/ui/ListGroup';
import { BILL_MAX_ITEM_COUNT, type BillItem } from '@/domain/bills/bill';
import { addItem, changeQuantity, type ItemSuggestion } from '@/domain/bills/draftItems';
import type { BillFormControl } from '@/hooks/bills/useBillForm';
import { showToast } from '@/hooks/core/useToast';
import { getReasonMessage } from '@/locales/errorMessages';
import { playSelectionHaptic } from '@/services/haptics';

import { ItemLine } from './ItemLine';
import { ItemSearchInput } from './ItemSearchInput';
import { ItemSheet } from './ItemSheet';
import { ItemSuggestions } from './ItemSuggestions';

interface ItemsFieldProps {
  control: BillFormControl;
  currency: string;
}

export function ItemsField({ control, currency }: ItemsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'items' });
  const { value: items, onChange: setItems } = field;
  const keepFieldVisible = useKeepFieldVisible();
  const [searchText, setSearchText] = useState('');
  const [newItemName, setNewItemName] = useState<string | null>(null);
  const [editedItem, setEditedItem] = useState<BillItem & { index: number }>();

  function appendItem(item: BillItem): void {
    const newItems = addItem(items, item);
    if (newItems.length > BILL_MAX_ITEM_COUNT) {
      showToast(getReasonMessage('bill_items_full', { count: BILL_MAX_ITEM_COUNT }), 'error');
      return;
    }
    playSelectionHaptic();
    keepFieldVisible();
    setItems(newItems);
    setSearchText('');
    setNewItemName(null);
  }

  function selectSuggestion({ name, unitPrice }: ItemSuggestion): void {
    if (unitPrice === null) setNewItemName(name);
    else appendItem({ name, qty: 1, unitPrice });
  }

  function replaceEditedItem(replacements: BillItem[]): void {
    setItems(items.flatMap((item, index) => (index === editedItem?.index ? replacements : item)));
    setEditedItem(undefined);
  }

  return (
    <Field label={t('bills.create.items')} error={fieldState.error?.message}>
      <ListGroup>
        {/* A line holds no state, so its position is a sufficient key. */}
        {items.map((item, index) => (
          <ItemLine
            key={index}
            item={item}
            currency={currency}
            onChangeQuantity={(difference) => setItems(changeQuantity(items, index, difference))}
            onEdit={() => setEditedItem({ ...item, index })}
          />
        ))}
        <ItemSearchInput
          key="search"
          text={searchText}
          onChangeText={setSearchText}
          onSubmit={() => setNewItemName(searchText.trim())}
        />
      </ListGroup>
      <View className="-mx-4">
        <ItemSuggestions searchText={searchText} currency={currency} onSelect={selectSuggestion} />
      </View>
      {newItemName !== null && (
        <ItemSheet
          item={{ name: newItemName, qty: 1, unitPrice: null }}
          onSave={appendItem}
          onClose={() => setNewItemName(null)}
        />
      )}
      {editedItem && (
        <ItemSheet
          item={editedItem}
          onSave={(item) => replaceEditedItem([item])}
          onRemove={() => replaceEditedItem([])}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </Field>
  );
}

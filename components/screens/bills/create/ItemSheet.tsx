import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { BillItem } from '@/domain/bills/bill';
import { createItemFormSchema } from '@/domain/bills/billForm';
import type { ItemSuggestion } from '@/domain/bills/draftItems';
import { formatDecimalInput } from '@/domain/bills/parseDecimal';
import { formatAmountInput } from '@/domain/money/amountField';
import { useZodForm } from '@/hooks/core/useZodForm';
import { getDeviceLocale } from '@/locales/format';

interface ItemSheetProps {
  item: ItemSuggestion & { qty: number };
  onSave: (item: BillItem) => void;
  /** Given for a line that is already on the bill. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Edits one line. The sheet rises with the keyboard, wherever the line is in the bill. */
export function ItemSheet({ item, onSave, onRemove, onClose }: ItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const locale = getDeviceLocale();
  const { control, handleSubmit } = useZodForm(createItemFormSchema(locale), {
    name: item.name,
    qty: formatDecimalInput(item.qty, locale),
    unitPrice: formatAmountInput(item.unitPrice, locale),
  });
  const saveItem = handleSubmit((savedItem) => onSave(savedItem));
  const numberInputProps = {
    control,
    inputMode: 'decimal',
    returnKeyType: 'done',
    selectTextOnFocus: true,
  } as const;

  return (
    <Sheet title={t(onRemove ? 'bills.create.editItem' : 'bills.create.newItem')} onClose={onClose}>
      <TextField control={control} name="name" label={t('bills.create.itemName')} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField {...numberInputProps} name="qty" label={t('bills.create.quantity')} />
        </View>
        <View className="flex-1">
          <TextField
            {...numberInputProps}
            name="unitPrice"
            label={t('bills.create.price')}
            onSubmitEditing={() => saveItem()}
          />
        </View>
      </View>
      <View className="flex-row gap-3">
        {onRemove && (
          <Button
            label={t('common.remove')}
            variant="secondary"
            onPress={onRemove}
            className="flex-1"
          />
        )}
        <Button
          label={t(onRemove ? 'common.save' : 'bills.create.addItem')}
          onPress={saveItem}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BillItem } from '@/domain/bills/bill';
import { calculateLineAmount } from '@/domain/bills/totals';
import { formatMoney, joinDetails } from '@/locales/format';
import { formatQuantity } from '@/locales/formatBills';

interface ItemLineProps {
  item: BillItem;
  currency: string;
  onChangeQuantity: (difference: number) => void;
  onEdit: () => void;
}

export function ItemLine({
  item,
  currency,
  onChangeQuantity,
  onEdit,
}: ItemLineProps): ReactElement {
  const { t } = useTranslation();
  const { name, qty, unitPrice } = item;
  const quantity = formatQuantity(qty);
  const priceText = t('bills.create.unitPrice', { amount: formatMoney(unitPrice, currency) });
  const amount = formatMoney(calculateLineAmount(item), currency);

  return (
    <View className="flex-row items-center gap-2 py-2">
      <Touchable
        label={t('bills.create.editNamed', { name })}
        accessibilityHint={joinDetails(priceText, amount)}
        onPress={onEdit}
        className="min-h-touch flex-1 justify-center"
      >
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted" isNumeric>
          <Text variant="captionStrong" isNumeric>
            {amount}
          </Text>
          {qty !== 1 && ` · ${priceText}`}
        </Text>
      </Touchable>
      <View className="flex-row items-center rounded-full bg-subtle">
        <IconButton
          label={t(qty > 1 ? 'bills.create.decrease' : 'bills.create.removeNamed', { name })}
          icon={qty > 1 ? Minus : Trash}
          variant="plain"
          onPress={() => onChangeQuantity(-1)}
        />
        <Touchable
          label={t('bills.create.quantityOf', { name, quantity })}
          onPress={onEdit}
          className="min-h-touch min-w-touch items-center justify-center"
        >
          <Text variant="bodyStrong" isNumeric>
            {quantity}
          </Text>
        </Touchable>
        <IconButton
          label={t('bills.create.increase', { name })}
          icon={Plus}
          variant="plain"
          onPress={() => onChangeQuantity(1)}
        />
      </View>
    </View>
  );
}

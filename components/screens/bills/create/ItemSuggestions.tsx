import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { getSuggestionKey, type ItemSuggestion } from '@/domain/bills/draftItems';
import { useItemSuggestions } from '@/hooks/bills/useItemSuggestions';
import { formatMoney, joinDetails } from '@/locales/format';

interface ItemSuggestionsProps {
  searchText: string;
  currency: string;
  onSelect: (suggestion: ItemSuggestion) => void;
}

/** A single line, so that it fits between the search field and the keyboard. */
export function ItemSuggestions({
  searchText,
  currency,
  onSelect,
}: ItemSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const { suggestions, hasProductsFailed } = useItemSuggestions(searchText);
  const typedName = searchText.trim();

  return (
    <>
      <ChipRow key={typedName}>
        {suggestions.map((suggestion) => {
          const { name, unitPrice } = suggestion;
          const label = joinDetails(name, unitPrice !== null && formatMoney(unitPrice, currency));
          return (
            <Chip
              key={getSuggestionKey(suggestion)}
              label={label}
              accessibilityLabel={t('bills.create.addNamed', { name: label })}
              icon={Plus}
              onPress={() => onSelect(suggestion)}
            />
          );
        })}
        <Chip
          label={
            typedName ? t('bills.create.addTyped', { name: typedName }) : t('bills.create.newItem')
          }
          icon={PenLine}
          onPress={() => onSelect({ name: typedName, unitPrice: null })}
        />
      </ChipRow>
      {hasProductsFailed && (
        <Text variant="caption" tone="muted" className="px-4">
          {t('bills.create.productsFailed')}
        </Text>
      )}
    </>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryFallback, type QueryStatus } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { getListingId } from '@/domain/listings/listing';
import { useOwnOffers } from '@/hooks/offers/useOwnOffers';
import { useProductList } from '@/hooks/products/useProductList';

interface LinkChoice {
  type: 'product' | 'offer';
  selectedId: string | null;
  onSelect: (listingId: string | null) => void;
}

interface LinkOptionsProps extends LinkChoice {
  query: QueryStatus;
  items: { id: string; title: string; discountText?: string }[] | undefined;
}

function LinkOptions({ type, selectedId, onSelect, query, items }: LinkOptionsProps): ReactElement {
  const { t } = useTranslation();
  if (!items) return <QueryFallback query={query} skeleton={<Spinner />} />;
  if (items.length === 0 && selectedId === null) {
    return <Text tone="muted">{t(`reels.editor.noOptions.${type}`)}</Text>;
  }
  return (
    <ListGroup>
      <OptionRow
        label={t('reels.editor.noLink')}
        isSelected={selectedId === null}
        onPress={() => onSelect(null)}
      />
      {items.map(({ id, title, discountText }) => (
        <OptionRow
          key={id}
          label={title}
          description={discountText}
          isSelected={selectedId === getListingId(type, id)}
          onPress={() => onSelect(getListingId(type, id))}
        />
      ))}
    </ListGroup>
  );
}

function ProductOptions(choice: LinkChoice): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useProductList(searchText);
  return (
    <>
      <SearchField
        label={t('reels.editor.searchProducts')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <LinkOptions {...choice} query={query} items={query.data} />
    </>
  );
}

function OfferOptions(choice: LinkChoice): ReactElement {
  const { query, offers } = useOwnOffers('active');
  return <LinkOptions {...choice} query={query} items={offers} />;
}

/** Lists the store's products or active offers for a reel to link. */
export function LinkSheet({
  onClose,
  ...choice
}: LinkChoice & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`reels.editor.links.${choice.type}`)} onClose={onClose}>
      {choice.type === 'product' ? <ProductOptions {...choice} /> : <OfferOptions {...choice} />}
    </Sheet>
  );
}

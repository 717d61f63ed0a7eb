import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { useProductList } from '@/hooks/products/useProductList';

import { OwnProductCard } from './OwnProductCard';
import { SpreadsheetMenu } from './SpreadsheetMenu';

function EmptyList({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  if (searchText !== '') {
    return (
      <EmptyState
        icon={SearchX}
        title={t('catalogue.products.noMatchTitle')}
        message={t('catalogue.products.noMatchMessage', { text: searchText })}
      />
    );
  }
  return (
    <EmptyState
      icon={Package}
      title={t('catalogue.products.emptyTitle')}
      message={t('catalogue.products.emptyMessage')}
    >
      <Button
        label={t('catalogue.products.import')}
        icon={FileUp}
        variant="secondary"
        onPress={() => router.push('/owner/products/import')}
      />
    </EmptyState>
  );
}

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [searchText, setSearchText] = useState('');
  const query = useProductList(searchText);

  return (
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
      <ScreenHeader title={t('catalogue.products.title')}>
        <SpreadsheetMenu />
      </ScreenHeader>
      <SearchField
        label={t('catalogue.products.search')}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mb-3 mt-1"
      />
      <PagedList
        query={query}
        items={query.data}
        renderItem={(product) => <OwnProductCard product={product} />}
        empty={<EmptyList searchText={searchText.trim()} />}
      />
      <ScreenFooter>
        <Button
          label={t('catalogue.products.add')}
          icon={Plus}
          onPress={() => router.push('/owner/products/new')}
        />
      </ScreenFooter>
    </Screen>
  );
}

import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import type { Search } from '@/hooks/search/useSearch';
import { formatDistance } from '@/locales/format';

/** Opens the requirement form with the search's text and its likeliest category. */
export function RequirementPrompt({
  text,
  search,
}: {
  text: string;
  search: Search;
}): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const radius = formatDistance(useSearchArea().radiusKm);
  const { filters, query, resultQuery } = search;
  const category = filters.category ?? query.category ?? resultQuery.data?.hits[0]?.category;

  function openRequirementForm(): void {
    router.push({ pathname: '/request/new', params: { text, ...(category && { category }) } });
  }

  return (
    <View className="gap-1 rounded-card bg-accent-tint p-4">
      <Heading>{t('search.askTitle')}</Heading>
      <Text variant="caption">{t('search.askMessage', { radius })}</Text>
      <Button
        label={t('search.askAction')}
        isCompact
        onPress={openRequirementForm}
        className="mt-2"
      />
    </View>
  );
}

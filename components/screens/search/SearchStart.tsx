import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { CATEGORIES } from '@/domain/stores/category';
import { useSearchArea } from '@/hooks/location/useSearchArea';
import { useRecentSearches } from '@/hooks/search/useRecentSearches';
import { formatDistance } from '@/locales/format';

interface SearchStartProps {
  onSearch: (text: string) => void;
}

function RecentSearches({ onSearch }: SearchStartProps): ReactElement | null {
  const { t } = useTranslation();
  const { texts, removeSearch, clearSearches } = useRecentSearches();
  if (texts.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('search.recent')}>
        <TextButton label={t('search.clearRecent')} onPress={clearSearches} />
      </SectionHeader>
      {texts.map((text) => (
        <View key={text} className="-mr-3 flex-row items-center">
          <Touchable
            label={text}
            onPress={() => onSearch(text)}
            className="min-h-touch flex-1 flex-row items-center gap-3"
          >
            <Icon icon={Clock} size={18} tone="muted" />
            <Text numberOfLines={1} className="flex-1">
              {text}
            </Text>
          </Touchable>
          <IconButton
            label={t('search.removeRecent', { text })}
            icon={X}
            variant="plain"
            tone="muted"
            onPress={() => removeSearch(text)}
          />
        </View>
      ))}
    </View>
  );
}

/** What the tab shows before a search: recent searches and suggestions. */
export function SearchStart({ onSearch }: SearchStartProps): ReactElement {
  const { t } = useTranslation();
  const radius = formatDistance(useSearchArea().radiusKm);

  return (
    <ScrollBody>
      <View className="gap-1 pt-3">
        <Heading variant="display">{t('search.startTitle')}</Heading>
        <Text tone="muted">{t('search.startMessage', { radius })}</Text>
      </View>
      <RecentSearches onSearch={onSearch} />
      <View className="gap-1">
        <SectionHeader title={t('search.suggestionsTitle')} />
        <ListGroup>
          {CATEGORIES.map((category) => {
            const text = t(`search.suggestions.${category}`);
            const icon = CATEGORY_ICONS[category];
            return (
              <ListRow key={category} label={text} icon={icon} onPress={() => onSearch(text)} />
            );
          })}
        </ListGroup>
      </View>
    </ScrollBody>
  );
}

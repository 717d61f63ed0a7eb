import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Locality } from '@/domain/localities/locality';
import { searchLocalities } from '@/domain/localities/searchLocalities';
import { useLocalities } from '@/hooks/location/useLocalities';

interface LocalityResultsProps {
  text: string;
  onSelect: (locality: Locality) => void;
}

export function LocalityResults({ text, onSelect }: LocalityResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data: localities, isPending, isError, refetch } = useLocalities();
  const deferredText = useDeferredValue(text);
  const results = useMemo(
    () => localities && searchLocalities(localities, deferredText),
    [localities, deferredText],
  );

  return (
    <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-4 pb-8">
        {isPending && <Spinner />}
        {isError && (
          <Notice
            icon={MapPin}
            message={t('location.searchFailed')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {results?.length === 0 && (
          <Text tone="muted" className="px-4 py-6 text-center">
            {t('location.noResults')}
          </Text>
        )}
        {results !== undefined && results.length > 0 && (
          <ListGroup>
            {results.map((locality) => (
              <Touchable
                key={`${locality.name}/${locality.lat}/${locality.lng}`}
                label={`${locality.name}, ${locality.region}`}
                onPress={() => onSelect(locality)}
                className="min-h-button flex-row items-center gap-3 py-2.5"
              >
                <Icon icon={MapPin} tone="muted" />
                <View className="flex-1">
                  <Text variant="bodyStrong">{locality.name}</Text>
                  <Text variant="caption" tone="muted">
                    {locality.region}
                  </Text>
                </View>
              </Touchable>
            ))}
          </ListGroup>
        )}
        <Text variant="caption" tone="muted" className="text-center">
          {t('location.attribution')}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

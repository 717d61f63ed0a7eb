import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageOff from 'lucide-react-native/icons/image-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { getErrorMessage } from '@/locales/errorMessages';

const EXAMPLE_ROWS = ['header', 'first', 'second'] as const;
const TIPS = [
  { name: 'sources', icon: Store },
  { name: 'updates', icon: RefreshCw },
  { name: 'photos', icon: ImageOff },
] as const;

function ExampleTable(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {EXAMPLE_ROWS.map((row) => {
        const style = row === 'header' ? ({ variant: 'label', tone: 'muted' } as const) : {};
        return (
          <View key={row} accessible className="flex-row gap-2 py-3">
            <Text {...style} className="flex-[5]">
              {t(`catalogue.import.example.${row}.name`)}
            </Text>
            <Text {...style} isNumeric className="flex-[2]">
              {t(`catalogue.import.example.${row}.price`)}
            </Text>
            <Text {...style} className="flex-[4] text-right">
              {t(`catalogue.import.example.${row}.availability`)}
            </Text>
          </View>
        );
      })}
    </ListGroup>
  );
}

interface ImportIntroductionProps {
  error: Error | null;
  isReading: boolean;
  onChooseFile: () => void;
}

export function ImportIntroduction({
  error,
  isReading,
  onChooseFile,
}: ImportIntroductionProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <ScrollBody className="gap-4 pt-3">
        <View className="gap-2">
          <Heading variant="display">{t('catalogue.import.heading')}</Heading>
          <Text tone="muted">{t('catalogue.import.message')}</Text>
        </View>
        <ExampleTable />
        {TIPS.map(({ name, icon }) => (
          <View key={name} className="flex-row items-center gap-3">
            <View className="h-10 w-10 items-center justify-center rounded-control bg-subtle">
              <Icon icon={icon} size={18} />
            </View>
            <Text className="flex-1">{t(`catalogue.import.tips.${name}`)}</Text>
          </View>
        ))}
      </ScrollBody>
      <ScreenFooter>
        {error ? (
          <Notice icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />
        ) : (
          <Text variant="caption" tone="muted" className="text-center">
            {t(isOnline ? 'catalogue.import.limits' : 'refusals.offline')}
          </Text>
        )}
        <Button
          label={t('catalogue.import.choose')}
          icon={FileUp}
          onPress={onChooseFile}
          isLoading={isReading}
          isDisabled={!isOnline}
        />
      </ScreenFooter>
    </>
  );
}

import { useRouter } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { countWrites, type ImportPreview, useRunImport } from '@/hooks/products/useProductImport';
import { getErrorMessage } from '@/locales/errorMessages';
import { formatNumber } from '@/locales/format';

import { ImportPreviewList } from './ImportPreviewList';

interface ImportRunProps {
  preview: ImportPreview;
  onChooseFile: () => void;
}

/** The preview of one file, then the progress and the result of importing it. */
export function ImportRun({ preview, onChooseFile }: ImportRunProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const { mutation, writtenCount } = useRunImport(preview);
  const { plan } = preview;
  const count = countWrites(plan);

  if (mutation.isIdle) {
    return (
      <>
        <ImportPreviewList preview={preview} />
        <ScreenFooter>
          {count > 0 && (
            <Button
              label={t('catalogue.import.start', { count })}
              onPress={mutation.mutate}
              isDisabled={!isOnline}
            />
          )}
          <Button
            label={t('catalogue.import.chooseAnother')}
            variant="secondary"
            onPress={onChooseFile}
            isDisabled={!isOnline}
          />
        </ScreenFooter>
      </>
    );
  }

  if (mutation.isSuccess) {
    const summary = t('catalogue.import.summary', {
      added: formatNumber(plan.additions.length),
      updated: formatNumber(plan.updates.length),
      skipped: formatNumber(plan.skippedRows.length),
    });
    return (
      <EmptyState icon={CircleCheck} title={t('catalogue.import.doneTitle')} message={summary}>
        <Button
          label={t('catalogue.import.seeProducts')}
          onPress={() => router.dismissTo('/owner/products')}
        />
      </EmptyState>
    );
  }

  const { error } = mutation;
  return (
    <EmptyState
      icon={error ? CloudOff : FileUp}
      title={t(error ? 'catalogue.import.stoppedTitle' : 'catalogue.import.runningTitle')}
      message={error ? getErrorMessage(error) : t('catalogue.import.runningMessage')}
    >
      <ProgressBar label={t('catalogue.import.title')} fraction={writtenCount / count} />
      <Text variant="caption" tone="muted" isNumeric className="mb-2 text-center">
        {t('catalogue.import.progress', {
          written: formatNumber(writtenCount),
          total: formatNumber(count),
        })}
      </Text>
      {error && (
        <Button
          label={t('catalogue.import.resume')}
          onPress={mutation.mutate}
          isDisabled={!isOnline}
        />
      )}
    </EmptyState>
  );
}

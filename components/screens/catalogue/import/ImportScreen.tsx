import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { usePreviewImport } from '@/hooks/products/useProductImport';

import { ImportIntroduction } from './ImportIntroduction';
import { ImportRun } from './ImportRun';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const previewImport = usePreviewImport();
  const chooseFile = (): void => previewImport.mutate();

  return (
    <Screen>
      <ScreenHeader title={t('catalogue.import.title')} />
      {previewImport.data ? (
        <ImportRun preview={previewImport.data} onChooseFile={chooseFile} />
      ) : (
        <ImportIntroduction
          error={previewImport.error}
          isReading={previewImport.isPending}
          onChooseFile={chooseFile}
        />
      )}
    </Screen>
  );
}

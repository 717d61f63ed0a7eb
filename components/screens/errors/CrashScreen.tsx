import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { useColorScheme } from '@/hooks/core/useColorScheme';
import { useSupport } from '@/hooks/legal/useSupport';

/** The root error boundary's screen. It replaces the root layout, so it sets its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { composeEmail } = useSupport();
  return (
    <ThemeScope scheme={useColorScheme()} className="flex-1 bg-background">
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        <Button label={t('legal.contactSupport')} variant="secondary" onPress={composeEmail} />
      </EmptyState>
      <ToastHost />
    </ThemeScope>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportTarget } from '@/domain/moderation/report';
import { showToast } from '@/hooks/core/useToast';
import { useReportContent } from '@/hooks/moderation/useReportContent';

import { ReasonSheet } from './ReasonSheet';

interface ReportSheetProps {
  target: ReportTarget;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const report = useReportContent(() => {
    showToast(t('moderation.report.sent'));
    onClose();
  });

  return (
    <ReasonSheet
      title={t(`moderation.report.titles.${target.targetType}`)}
      message={t('moderation.report.message')}
      confirmLabel={t('moderation.report.send')}
      isPending={report.isPending}
      onConfirm={(reason) => report.mutate({ ...target, reason })}
      onClose={onClose}
    />
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineHint } from '@/components/requirements/OfflineHint';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { REPORT_REASONS } from '@/domain/moderation/moderationState';
import type { ReportReason } from '@/domain/moderation/report';
import { useIsOnline } from '@/hooks/core/useIsOnline';

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  initialReason?: ReportReason;
  isPending: boolean;
  onConfirm: (reason: ReportReason) => void;
  onClose: () => void;
}

/** Asks for the reason for reporting an item, or for hiding it. */
export function ReasonSheet({
  title,
  message,
  confirmLabel,
  initialReason,
  isPending,
  onConfirm,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedReason, setSelectedReason] = useState(initialReason);

  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{message}</Text>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`moderation.reasons.${reason}`)}
            description={t(`moderation.reasonDescriptions.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListGroup>
      {!isOnline && <OfflineHint />}
      <Button
        label={confirmLabel}
        variant="danger"
        isDisabled={selectedReason === undefined || !isOnline}
        isLoading={isPending}
        onPress={() => selectedReason && onConfirm(selectedReason)}
      />
    </Sheet>
  );
}

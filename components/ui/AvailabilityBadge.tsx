import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Availability } from '@/domain/products/availability';

import { Badge, type TintTone } from './Badge';

export const AVAILABILITY_TONES: Record<Availability, TintTone> = {
  in_stock: 'success',
  limited: 'warning',
  out: 'muted',
};

export function AvailabilityBadge({ availability }: { availability: Availability }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge label={t(`availability.${availability}`)} tone={AVAILABILITY_TONES[availability]} />
  );
}

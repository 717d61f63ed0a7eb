import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AVAILABILITIES, type Availability } from '@/domain/products/availability';

interface AvailabilityControlProps {
  value: Availability;
  onChange: (value: Availability) => void;
}

export function AvailabilityControl(props: AvailabilityControlProps): ReactElement {
  const { t } = useTranslation();
  const options = AVAILABILITIES.map((value) => ({ value, label: t(`availability.${value}`) }));
  return <SegmentedControl options={options} {...props} />;
}

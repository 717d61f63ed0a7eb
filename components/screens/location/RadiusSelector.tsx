import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADIUS_OPTIONS_KM, type RadiusKm } from '@/domain/geo/searchArea';
import { formatDistance } from '@/locales/format';

interface RadiusSelectorProps {
  value: RadiusKm;
  onChange: (radiusKm: RadiusKm) => void;
}

export function RadiusSelector(props: RadiusSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = RADIUS_OPTIONS_KM.map((value) => ({ value, label: formatDistance(value) }));
  return (
    <Field label={t('location.radius')}>
      <SegmentedControl options={options} {...props} />
    </Field>
  );
}

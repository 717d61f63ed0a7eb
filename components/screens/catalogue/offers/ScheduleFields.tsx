import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { OfferDetails } from '@/domain/offers/offer';
import { formatDuration } from '@/locales/format';

import { DateTimeField } from './DateTimeField';

export function ScheduleFields({
  control,
}: {
  control: Control<OfferDetails, unknown, OfferDetails>;
}): ReactElement {
  const { t } = useTranslation();
  const { field: start } = useController({ control, name: 'startsAt', rules: { deps: 'endsAt' } });
  const { field: end, fieldState } = useController({ control, name: 'endsAt' });
  const durationMs = end.value - start.value;

  // As in a calendar, moving the start past the end moves the whole offer.
  function changeStart(startsAt: number): void {
    if (startsAt >= end.value && durationMs > 0) end.onChange(startsAt + durationMs);
    start.onChange(startsAt);
  }

  return (
    <>
      <DateTimeField
        label={t('catalogue.offers.starts')}
        value={start.value}
        onChange={changeStart}
      />
      <DateTimeField
        label={t('catalogue.offers.ends')}
        value={end.value}
        onChange={end.onChange}
        hint={
          durationMs > 0
            ? t('catalogue.offers.duration', { duration: formatDuration(durationMs) })
            : undefined
        }
        error={fieldState.error?.message}
      />
    </>
  );
}

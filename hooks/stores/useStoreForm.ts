import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { Coordinates } from '@/domain/geo/coordinates';
import type { Locality } from '@/domain/localities/locality';
import { getRegionDefaults, type RegionDefaults } from '@/domain/stores/regionDefaults';
import type { Store } from '@/domain/stores/store';
import {
  convertToFormValues,
  storeFormSchema,
  type StoreFormValues,
} from '@/domain/stores/storeForm';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useSearchArea } from '@/hooks/location/useSearchArea';

export type StoreForm = UseFormReturn<StoreFormValues, unknown, StoreFormValues>;

export interface StoreFormState {
  form: StoreForm;
  /** The defaults for the pin, or for the user's location until there is one. */
  region: RegionDefaults;
  movePin: (position: Coordinates) => void;
}

/** It has no position: the user's own location is never published without their choosing it. */
const EMPTY_VALUES = {
  name: '',
  description: '',
  address: '',
  phone: '',
  hours: '',
  coverUrl: null,
  isVisible: true,
};

/** The form for `store`, or for a new store when it is `null`. */
export function useStoreForm(localities: Locality[], store: Store | null): StoreFormState {
  const { center } = useSearchArea();
  const [region, setRegion] = useState(() => getRegionDefaults(localities, store ?? center));
  const form = useZodForm<StoreFormValues, StoreFormValues>(
    storeFormSchema,
    store ? convertToFormValues(store, region.countryCode) : { ...EMPTY_VALUES, ...region },
  );

  // A value that the owner chose stays, and so does the currency of a store that may have prices.
  function movePin(position: Coordinates): void {
    const nextRegion = getRegionDefaults(localities, position);
    const { currency, timeZone } = form.getValues();
    form.setValue('position', position, { shouldDirty: true, shouldValidate: true });
    form.setValue('countryCode', nextRegion.countryCode);
    if (timeZone === region.timeZone) form.setValue('timeZone', nextRegion.timeZone);
    if (currency === region.currency && !store) form.setValue('currency', nextRegion.currency);
    setRegion(nextRegion);
  }

  return { form, region, movePin };
}

import { getGeohash } from '@/domain/geo/coordinates';
import { buildStore } from '@/tests/support/builders/store';

import { convertToFormValues, getStoreChanges, storeFormSchema } from './storeForm';

const store = buildStore({ phone: '+919876543210', hours: 'Mo-Fr 9-5, ring first' });
const values = convertToFormValues(store, 'IN');

describe('storeFormSchema', () => {
  it('reports an invalid phone together with the other invalid fields', () => {
    const result = storeFormSchema.safeParse({ ...values, category: undefined, phone: '12345' });

    expect(result.error?.issues.map(({ path }) => path[0])).toEqual(['category', 'phone']);
  });
});

describe('getStoreChanges', () => {
  it('is empty for an untouched form', () => {
    expect(getStoreChanges(store, values)).toEqual({});
  });

  it('reads a national phone number in the country of the pin', () => {
    const changes = getStoreChanges(store, {
      ...values,
      phone: '0131 228 3565',
      countryCode: 'GB',
    });

    expect(changes).toEqual({ phone: '+441312283565' });
  });

  it('removes a cleared phone number', () => {
    expect(getStoreChanges(store, { ...values, phone: '' })).toEqual({ phone: null });
  });

  it('writes both coordinates and the geohash when the pin moves', () => {
    const position = { lat: store.lat, lng: 77.7 };

    const changes = getStoreChanges(store, { ...values, position });

    expect(changes).toEqual({ ...position, geohash: getGeohash(position) });
  });

  it('hides the store', () => {
    expect(getStoreChanges(store, { ...values, isVisible: false })).toEqual({ status: 'hidden' });
  });
});

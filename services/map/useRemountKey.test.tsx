import { renderHook } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';

import { useRemountKey } from './useRemountKey';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

it.each([
  { isFocused: false, contentKey: 'changed', expectedKey: 1 },
  { isFocused: false, contentKey: 'initial', expectedKey: 0 },
  { isFocused: true, contentKey: 'changed', expectedKey: 0 },
])(
  'returns $expectedKey for $contentKey content when isFocused is $isFocused',
  ({ isFocused, contentKey, expectedKey }) => {
    jest.mocked(useIsFocused).mockReturnValue(isFocused);
    const { result, rerender } = renderHook(useRemountKey, { initialProps: 'initial' });

    rerender(contentKey);

    expect(result.current).toBe(expectedKey);
  },
);

import { act, renderHook } from '@testing-library/react-native';

import { usePagerPosition } from './usePagerPosition';

function renderAtThirdPage() {
  const hook = renderHook((pageIds: string[]) => usePagerPosition(pageIds, 0), {
    initialProps: ['first', 'second', 'third', 'fourth'],
  });
  act(() => hook.result.current.selectIndex(2));
  return hook;
}

describe('usePagerPosition', () => {
  it('remounts at the next page when the current and an earlier page are removed', () => {
    const { result, rerender } = renderAtThirdPage();

    rerender(['second', 'fourth']);

    expect(result.current).toMatchObject({ activeIndex: 1, mountIndex: 1, mountKey: 1 });
  });

  it('does not remount when only the current page is removed', () => {
    const { result, rerender } = renderAtThirdPage();

    rerender(['first', 'second', 'fourth']);

    expect(result.current).toMatchObject({ activeIndex: 2, mountKey: 0 });
  });
});

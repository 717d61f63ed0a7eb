import { useState } from 'react';

interface PagerPosition {
  activeIndex: number;
  /** The pager cannot be moved, so it remounts at `mountIndex` whenever `mountKey` changes. */
  mountKey: number;
  mountIndex: number;
  selectIndex: (index: number) => void;
}

/** Keeps the position when earlier pages are removed, as by a block, so that none is skipped. */
export function usePagerPosition(pageIds: string[], initialIndex: number): PagerPosition {
  const [precedingIds, setPrecedingIds] = useState(() => pageIds.slice(0, initialIndex));
  const [mount, setMount] = useState({ mountKey: 0, mountIndex: initialIndex });

  const remainingIds = precedingIds.filter((id) => pageIds.includes(id));
  if (remainingIds.length < precedingIds.length) {
    setPrecedingIds(remainingIds);
    setMount({ mountKey: mount.mountKey + 1, mountIndex: remainingIds.length });
  }

  return {
    ...mount,
    activeIndex: remainingIds.length,
    selectIndex: (index) => setPrecedingIds(pageIds.slice(0, index)),
  };
}

import type { ReactNode } from 'react';

/** A full-screen pager. Pages are identified by index, so their content can change in place. */
export interface VerticalPagerProps {
  label: string;
  pageCount: number;
  initialIndex: number;
  renderPage: (index: number) => ReactNode;
  onIndexChange: (index: number) => void;
}

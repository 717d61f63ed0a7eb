import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';
import { mergeClassNames } from './mergeClassNames';

interface SectionHeaderProps {
  title: string;
  /** The control or note at the end of the line. */
  children?: ReactNode;
  className?: string;
}

export function SectionHeader({ title, children, className }: SectionHeaderProps): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'min-h-touch flex-row items-center justify-between gap-3',
        className,
      )}
    >
      <Heading className="shrink">{title}</Heading>
      {children}
    </View>
  );
}

import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

export interface TouchableProps extends PressableProps {
  /** What a screen reader announces. */
  label: string;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({
  label,
  role = 'button',
  className,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={mergeClassNames('active:opacity-60', className)}
      {...pressableProps}
    />
  );
}

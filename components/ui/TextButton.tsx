import type { ReactElement } from 'react';

import { mergeClassNames } from './mergeClassNames';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** A small action that is only its label, such as "See all". */
export function TextButton({
  tone = 'muted',
  className,
  ...touchableProps
}: TouchableProps & { tone?: Tone }): ReactElement {
  return (
    <Touchable
      className={mergeClassNames('min-h-touch min-w-touch items-center justify-center', className)}
      {...touchableProps}
    >
      <Text variant="captionStrong" tone={tone}>
        {touchableProps.label}
      </Text>
    </Touchable>
  );
}

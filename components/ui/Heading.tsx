import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';

const EMPHASIS_PATTERN = /^([^*]*)\*([^*]+)\*([^*]*)$/;

/** A heading from the app's own copy, with the phrase between asterisks in italics. */
export function Heading({
  children,
  variant = 'heading',
  ...textProps
}: TextProps & { children: string }): ReactElement {
  const [, before = children, emphasis, after] = EMPHASIS_PATTERN.exec(children) ?? [];
  return (
    <Text role="heading" variant={variant} {...textProps}>
      {before}
      {emphasis !== undefined && <NativeText className="font-fraunces">{emphasis}</NativeText>}
      {after}
    </Text>
  );
}

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';

const VARIANT_CLASSES = {
  hero: 'font-geist-extrabold text-hero tracking-tight',
  display: 'font-geist-extrabold text-display tracking-tight',
  heading: 'font-geist-bold text-heading tracking-tight',
  title: 'font-geist-semibold text-title',
  body: 'font-geist text-body',
  bodyStrong: 'font-geist-semibold text-body',
  caption: 'font-geist text-caption',
  captionStrong: 'font-geist-semibold text-caption',
  label: 'font-geist-bold text-label uppercase tracking-wider',
  quote: 'font-fraunces text-title',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
  /** Uses tabular figures, so that amounts line up. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'foreground',
  isNumeric = false,
  className,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      className={mergeClassNames(VARIANT_CLASSES[variant], TONE_CLASSES[tone], className)}
      style={[
        isNumeric && { fontVariant: ['tabular-nums'] },
        // iOS shrinks the font but not a fixed line height. If that exceeds the frame, even by
        // rounding, no size fits and the text drops to 4 points.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}

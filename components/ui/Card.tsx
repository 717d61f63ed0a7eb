import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClassNames } from './mergeClassNames';
import { Touchable, type TouchableProps } from './Touchable';

const CARD_CLASSES = 'rounded-card border border-border bg-surface p-4';

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return <View className={mergeClassNames(CARD_CLASSES, className)} {...viewProps} />;
}

export function TouchableCard({ className, ...touchableProps }: TouchableProps): ReactElement {
  return <Touchable className={mergeClassNames(CARD_CLASSES, className)} {...touchableProps} />;
}

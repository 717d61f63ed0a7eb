import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that passes each layout event to its latest `onLayout`. An earlier handler holds
 * the cell's earlier index, and throws if `data` has since shrunk (Shopify/flash-list#2291).
 */
export function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

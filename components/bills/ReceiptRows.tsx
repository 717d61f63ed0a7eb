import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/ThemeScope';
import type { Receipt, ReceiptRow } from '@/domain/bills/receipt';

/** Drawn as a line, because iOS does not dash a border on one side only. */
export function DashedDivider(): ReactElement {
  const { muted } = useThemeColors();
  return (
    <Svg width="100%" height={1} aria-hidden>
      <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={muted} strokeDasharray="3 3" opacity={0.6} />
    </Svg>
  );
}

export function LabeledValues({ rows }: { rows: ReceiptRow[] }): ReactElement {
  return (
    <View className="gap-1.5">
      {rows.map(({ label, value }) => (
        <View key={label} accessible className="flex-row justify-between gap-3">
          <Text tone="muted">{label}</Text>
          <Text isNumeric className="shrink text-right">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

type TotalRowsProps = Pick<Receipt, 'subtotals' | 'total'> & { isStruckThrough?: boolean };

export function TotalRows({ subtotals, total, isStruckThrough }: TotalRowsProps): ReactElement {
  return (
    <View className="gap-3">
      <LabeledValues rows={subtotals} />
      <DashedDivider />
      <View accessible className="flex-row justify-between gap-3">
        <Text variant="heading">{total.label}</Text>
        <Text
          variant="heading"
          isNumeric
          tone={isStruckThrough ? 'muted' : 'foreground'}
          className={mergeClassNames('shrink', isStruckThrough && 'line-through')}
        >
          {total.value}
        </Text>
      </View>
    </View>
  );
}

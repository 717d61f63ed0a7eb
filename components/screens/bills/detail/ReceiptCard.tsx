import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DashedDivider, LabeledValues, TotalRows } from '@/components/bills/ReceiptRows';
import { Card } from '@/components/ui/Card';
import { Photo } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { Bill } from '@/domain/bills/bill';
import { formatReceipt } from '@/locales/formatBills';

export function ReceiptCard({ bill }: { bill: Bill }): ReactElement {
  const receipt = formatReceipt(bill);
  return (
    <Card className="gap-4 py-5">
      <View className="items-center gap-1">
        <Photo url={bill.storeCoverUrl} category={bill.category} className="mb-1 h-14 w-14" />
        <Text role="heading" variant="heading" className="text-center">
          {receipt.storeName}
        </Text>
        {receipt.storeAddress !== '' && (
          <Text variant="caption" tone="muted" className="text-center">
            {receipt.storeAddress}
          </Text>
        )}
      </View>
      <LabeledValues rows={receipt.details} />
      <DashedDivider />
      <View className="gap-3">
        {/* An issued bill's lines never change, so their position identifies them. */}
        {receipt.lines.map(({ label, detail, value }, index) => (
          <View key={index} accessible className="flex-row gap-3">
            <View className="flex-1">
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="caption" tone="muted" isNumeric>
                {detail}
              </Text>
            </View>
            <Text variant="bodyStrong" isNumeric>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <DashedDivider />
      <TotalRows
        subtotals={receipt.subtotals}
        total={receipt.total}
        isStruckThrough={bill.status !== 'issued'}
      />
    </Card>
  );
}

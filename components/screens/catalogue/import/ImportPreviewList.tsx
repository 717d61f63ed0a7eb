import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { PAGE_MARGIN } from '@/constants/theme';
import type { ImportPlan } from '@/domain/products/csv/planImport';
import type { ImportPreview } from '@/hooks/products/useProductImport';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { formatNumber } from '@/locales/format';

import { describeEntry, PREVIEW_GROUPS, type PreviewGroup } from './previewRows';

type PlanEntry = ImportPlan[PreviewGroup][number];

function EntryRow({ entry }: { entry: PlanEntry }): ReactElement {
  const { t } = useTranslation();
  const { rowNumber, title, detail } = describeEntry(entry, useMyStore().currency);
  return (
    <View accessible className="flex-row gap-3 border-b border-border py-3">
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone={'reason' in entry ? 'danger' : 'muted'} numberOfLines={4}>
          {detail}
        </Text>
      </View>
      <Text variant="caption" tone="muted" isNumeric>
        {t('catalogue.import.row', { rowNumber })}
      </Text>
    </View>
  );
}

/** What the file will add, update and skip. */
export function ImportPreviewList({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { fileName, file, plan } = preview;
  const [group, setGroup] = useState<PreviewGroup>(
    PREVIEW_GROUPS.find((name) => plan[name].length > 0) ?? 'additions',
  );
  const options = PREVIEW_GROUPS.map((value) => ({
    value,
    label: t(`catalogue.import.groups.${value}`, { number: formatNumber(plan[value].length) }),
  }));

  return (
    <>
      <View className="gap-3 px-4 pt-2">
        <View className="gap-0.5">
          <Text variant="heading" numberOfLines={1}>
            {fileName}
          </Text>
          <Text tone="muted">
            {plan.unchangedCount > 0
              ? t('catalogue.import.unchanged', { count: plan.unchangedCount })
              : t('catalogue.import.review')}
          </Text>
        </View>
        {!file.hasPriceColumn && (
          <Notice icon={TriangleAlert} message={t('catalogue.import.noPriceColumn')} />
        )}
        <SegmentedControl options={options} value={group} onChange={setGroup} />
      </View>
      <FlashList<PlanEntry>
        key={group}
        data={plan[group]}
        keyExtractor={(entry) => String(('row' in entry ? entry.row : entry).rowNumber)}
        renderItem={({ item }) => <EntryRow entry={item} />}
        ListEmptyComponent={
          <Text tone="muted" className="py-12 text-center">
            {t(`catalogue.import.emptyGroups.${group}`)}
          </Text>
        }
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN }}
      />
    </>
  );
}

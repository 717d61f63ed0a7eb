import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Store } from '@/domain/stores/store';
import { useHasProducts } from '@/hooks/stores/useHasProducts';

interface Step {
  label: string;
  isDone: boolean;
  href: string;
}

function StepRow({ label, isDone, href }: Step): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Touchable
      label={isDone ? t('stores.home.stepDone', { label }) : label}
      disabled={isDone}
      onPress={() => router.push(href)}
      className="min-h-touch flex-row items-center gap-3"
    >
      <Icon icon={isDone ? CircleCheck : Circle} tone={isDone ? 'success' : 'muted'} />
      <Text tone={isDone ? 'muted' : 'foreground'} className="flex-1 font-geist-medium">
        {label}
      </Text>
      {!isDone && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </Touchable>
  );
}

/** The first steps for an owner, shown until the store has a product. */
export function SetupChecklist({ store }: { store: Store }): ReactElement | null {
  const { t } = useTranslation();
  const { data: hasProducts } = useHasProducts(store.id);
  if (hasProducts !== false) return null;

  const steps: Step[] = [
    {
      label: t('stores.home.steps.cover'),
      isDone: store.coverUrl !== null,
      href: '/owner/profile',
    },
    { label: t('stores.home.steps.hours'), isDone: store.hours !== '', href: '/owner/profile' },
    { label: t('stores.home.steps.phone'), isDone: store.phone !== null, href: '/owner/profile' },
    { label: t('stores.home.steps.product'), isDone: false, href: '/owner/products' },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;
  const progressText = t('stores.home.checklistProgress', { doneCount, stepCount: steps.length });

  return (
    <Card className="gap-3 pb-2">
      <View className="flex-row items-center justify-between gap-3">
        <Heading className="shrink">{t('stores.home.checklistTitle')}</Heading>
        <Text variant="caption" tone="muted">
          {progressText}
        </Text>
      </View>
      <ProgressBar label={progressText} fraction={doneCount / steps.length} />
      <View>
        {steps.map((step) => (
          <StepRow key={step.label} {...step} />
        ))}
      </View>
    </Card>
  );
}

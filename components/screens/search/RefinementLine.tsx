import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import type { RefinementStatus } from '@/domain/search/refinementStatus';

const ICON_TONES: Record<RefinementStatus, Tone> = {
  pending: 'muted',
  failed: 'warning',
  offered: 'accent',
  applied: 'accent',
  unused: 'muted',
};

/** Always present and one line high, so that a change of status cannot move the results. */
export function RefinementLine({ status }: { status: RefinementStatus }): ReactElement {
  const { t } = useTranslation();
  const hasFailed = status === 'failed';
  return (
    <View aria-live="polite" className="flex-row items-center gap-1.5 px-4 py-1">
      <Icon icon={hasFailed ? Info : Sparkles} size={15} tone={ICON_TONES[status]} />
      <Text
        variant="caption"
        tone={hasFailed ? 'warning' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {t(`search.status.${status}`)}
      </Text>
    </View>
  );
}

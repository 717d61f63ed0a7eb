import Info from 'lucide-react-native/icons/info';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type Tone } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { RefinementStatus } from '@/domain/search/refinementStatus';
import type { Search } from '@/hooks/search/useSearch';

const ICON_TONES: Record<RefinementStatus, Tone> = {
  pending: 'muted',
  failed: 'warning',
  offered: 'accent',
  applied: 'accent',
  unused: 'muted',
};

/** `pending` and `failed` also explain an empty list; the other statuses describe results. */
function isStatusRelevant({ refinementStatus, query, groups }: Search): boolean {
  if (refinementStatus === 'pending') return true;
  if (!groups) return false;
  return refinementStatus === 'failed' ? query.keywords.length > 0 : groups.length > 0;
}

/** Keeps its height when it has no text, so that a change of status cannot move the results. */
export function RefinementLine({ search }: { search: Search }): ReactElement {
  const { t } = useTranslation();
  const status = search.refinementStatus;
  const hasFailed = status === 'failed';
  const text = isStatusRelevant(search) ? t(`search.status.${status}`) : undefined;
  useAnnouncement(status === 'pending' ? undefined : text);
  return (
    <View className="flex-row items-center gap-1.5 px-4 py-1">
      {text !== undefined && (
        <Icon icon={hasFailed ? Info : Sparkles} size={15} tone={ICON_TONES[status]} />
      )}
      <Text
        variant="caption"
        tone={hasFailed ? 'warning' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {text ?? '\u00a0'}
      </Text>
    </View>
  );
}

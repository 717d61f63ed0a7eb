import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { RefusalError } from '@/domain/refusal';
import { getErrorMessage } from '@/locales/errorMessages';

/** Who the code belongs to, or why that is not known. */
export function LookupStatus({
  lookup,
}: {
  lookup: UseQueryResult<{ firstName: string }>;
}): ReactElement {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = lookup;
  const recipientText = data && t('bills.create.sendingTo', { firstName: data.firstName });
  useAnnouncement(recipientText);

  if (error && !isFetching) {
    const isUnknown = error instanceof RefusalError && error.reason === 'bill_code_unknown';
    return (
      <Notice
        icon={CircleAlert}
        tone="danger"
        message={getErrorMessage(error)}
        action={isUnknown ? undefined : { label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <View className="min-h-6 flex-row items-center gap-2">
      {data && <Icon icon={CircleCheck} size={18} tone="success" />}
      {data ? (
        <Text variant="bodyStrong" tone="success" className="shrink">
          {recipientText}
        </Text>
      ) : (
        <Text variant="caption" tone="muted" className="shrink">
          {t(isFetching ? 'bills.create.lookingUp' : 'bills.create.codeHint')}
        </Text>
      )}
    </View>
  );
}

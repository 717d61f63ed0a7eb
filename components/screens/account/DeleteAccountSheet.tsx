import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineHint } from '@/components/requirements/OfflineHint';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text, type Tone } from '@/components/ui/Text';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useProfile } from '@/hooks/users/useProfile';
import { getErrorMessage } from '@/locales/errorMessages';

interface OutcomeListProps {
  title: string;
  lines: string[];
  icon: LucideIcon;
  tone: Tone;
}

function OutcomeList({ title, lines, icon, tone }: OutcomeListProps): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-subtle p-4">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {lines.map((line) => (
        <View key={line} className="flex-row gap-2.5">
          <View className="pt-0.5">
            <Icon icon={icon} size={18} tone={tone} />
          </View>
          <Text className="flex-1">{line}</Text>
        </View>
      ))}
    </View>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasStore = useProfile().storeId !== null;
  const deletion = useDeleteAccount();
  const deletedLines = [t('account.goes.profile'), t('account.goes.activity')];
  const keptLines = [t('account.stays.receivedBills')];

  return (
    <Sheet title={t('account.confirmTitle')} onClose={onClose}>
      <Text tone="muted">{t('account.confirmMessage')}</Text>
      <View className="gap-2">
        <OutcomeList
          title={t('account.goesTitle')}
          lines={hasStore ? [...deletedLines, t('account.goes.store')] : deletedLines}
          icon={X}
          tone="danger"
        />
        <OutcomeList
          title={t('account.staysTitle')}
          lines={hasStore ? [...keptLines, t('account.stays.issuedBills')] : keptLines}
          icon={Check}
          tone="success"
        />
      </View>
      <View className="gap-2">
        {!isOnline && <OfflineHint />}
        {deletion.isError && (
          <Notice icon={CircleAlert} tone="danger" message={getErrorMessage(deletion.error)} />
        )}
        <Button
          label={t('account.confirm')}
          variant="danger"
          onPress={() => deletion.mutate()}
          isLoading={deletion.isPending}
          isDisabled={!isOnline}
        />
        <Button
          label={t('account.keep')}
          variant="secondary"
          onPress={onClose}
          isDisabled={deletion.isPending}
        />
      </View>
    </Sheet>
  );
}

import { useRouter } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MoreButton } from '@/components/moderation/MoreButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { type InboxEntry, isEntryActive } from '@/domain/requirements/inboxEntry';
import type { ReplyContent } from '@/domain/requirements/reply';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useNow } from '@/hooks/core/useNow';
import { useOwnReply } from '@/hooks/requirements/useInbox';
import { useToggleDismissed } from '@/hooks/requirements/useInboxMutations';
import { formatMoney, joinDetails } from '@/locales/format';

import { EntrySummary } from './EntrySummary';
import { ReplyActions } from './ReplyActions';

function OwnReply({ reply }: { reply: ReplyContent }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-control bg-subtle p-3">
      <Text variant="label" tone="muted">
        {t('requirements.reply.yours')}
      </Text>
      <Text>{reply.message}</Text>
      <Text variant="captionStrong" isNumeric>
        {joinDetails(
          reply.price !== null && formatMoney(reply.price, reply.currency),
          t(`availability.${reply.availability}`),
        )}
      </Text>
    </View>
  );
}

interface InboxEntryCardProps {
  entry: InboxEntry;
  isNew: boolean;
  maxLineCount?: number;
}

/** Its mutations belong to one entry, so a recycling list gives it that entry's `key`. */
export function InboxEntryCard({ entry, isNew, maxLineCount }: InboxEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const now = useNow([entry.expiresAt]);
  const toggleDismissed = useToggleDismissed();
  const { data: reply, isLoading } = useOwnReply(entry);
  const isReplied = entry.isReplied || Boolean(reply);
  const openReplyForm = (): void => router.push(`/owner/inbox/${entry.id}`);

  return (
    <Card className="gap-2.5">
      <EntrySummary entry={entry} now={now} isNew={isNew && !isReplied} maxLineCount={maxLineCount}>
        <MoreButton
          store={null}
          target={{ targetType: 'requirement', targetId: entry.requirementId }}
          variant="plain"
          tone="muted"
        />
        {!isReplied && (
          <IconButton
            label={t(
              entry.isDismissed ? 'requirements.inbox.restore' : 'requirements.inbox.dismiss',
            )}
            icon={entry.isDismissed ? Undo2 : X}
            variant="plain"
            tone="muted"
            disabled={!isOnline || toggleDismissed.isPending}
            onPress={() => toggleDismissed.mutate(entry)}
          />
        )}
      </EntrySummary>
      {!isReplied && <ReplyActions entry={entry} onWrite={openReplyForm} />}
      {isLoading && <Skeleton className="h-20" />}
      {reply && <OwnReply reply={reply} />}
      {isReplied && isEntryActive(entry, now) && (
        <Button
          label={t('requirements.reply.edit')}
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          onPress={openReplyForm}
        />
      )}
    </Card>
  );
}

import { useLocalSearchParams, useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MoreButton } from '@/components/moderation/MoreButton';
import { EntrySummary } from '@/components/requirements/EntrySummary';
import { RequirementSkeleton } from '@/components/requirements/RequirementSkeleton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback, QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { type InboxEntry, isEntryActive } from '@/domain/requirements/inboxEntry';
import { useNow } from '@/hooks/core/useNow';
import { useInboxEntry, useOwnReply } from '@/hooks/requirements/useInbox';

import { ReplyForm } from './ReplyForm';

const SKELETON = <RequirementSkeleton cardCount={2} className="px-4 pt-1" />;

function ReplyBody({ entry }: { entry: InboxEntry }): ReactElement {
  const { t } = useTranslation();
  const now = useNow([entry.expiresAt]);
  const replyQuery = useOwnReply(entry);
  const reply = replyQuery.data ?? null;
  const isActive = isEntryActive(entry, now);

  if (entry.isReplied && replyQuery.data === undefined)
    return <QueryFallback query={replyQuery} skeleton={SKELETON} />;
  return (
    <ReplyForm entry={entry} reply={reply} isDisabled={!isActive}>
      <Card className="gap-2.5">
        <EntrySummary entry={entry} now={now} />
      </Card>
      {!isActive && <Notice icon={Clock} message={t('requirements.reply.endedMessage')} />}
    </ReplyForm>
  );
}

export function ReplyScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInboxEntry(id);

  return (
    <Screen>
      <ScreenHeader title={t('requirements.reply.title')}>
        {query.data && (
          <MoreButton
            store={null}
            target={{ targetType: 'requirement', targetId: query.data.requirementId }}
          />
        )}
      </ScreenHeader>
      <QueryState query={query} skeleton={SKELETON}>
        {(entry) =>
          entry ? (
            <ReplyBody entry={entry} />
          ) : (
            <EmptyState
              icon={MessageCircleOff}
              title={t('requirements.detail.missingTitle')}
              message={t('requirements.inbox.missingMessage')}
            >
              <Button
                label={t('requirements.inbox.show')}
                onPress={() => router.dismissTo('/owner/inbox')}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

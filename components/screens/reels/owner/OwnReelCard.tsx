import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, type TintTone } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getListingHref } from '@/domain/listings/listing';
import { type Reel, reelDetailsSchema } from '@/domain/reels/reel';
import { VIDEO_LIMITS } from '@/domain/reels/videoLimits';
import type { RefusalReason } from '@/domain/refusalReasons';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { type OwnReelState, useFindReelFiles, useOwnReelState } from '@/hooks/reels/useOwnReels';
import { usePostReel } from '@/hooks/reels/useReelUpload';
import { useMyStore } from '@/hooks/stores/useMyStore';
import { getReasonMessage } from '@/locales/errorMessages';
import { formatNumber, formatTimeAgo, joinDetails } from '@/locales/format';
import { pendingReelFiles } from '@/state/reels';

import { HiddenNotice } from '../../catalogue/HiddenNotice';

const STATUS_TONES: Record<OwnReelState['status'], TintTone> = {
  uploading: 'accent',
  processing: 'warning',
  live: 'success',
  failed: 'danger',
  hidden: 'danger',
};

/** Shows the local thumbnail until the reel has a stored one. */
function Thumbnail({ reel }: { reel: Reel }): ReactElement {
  const localUri = pendingReelFiles.useValue()[reel.id]?.thumbnail.smallUri;
  return (
    <View className="overflow-hidden rounded-control">
      <Photo url={reel.thumbUrl} category={useMyStore().category} className="h-24 w-16" />
      {localUri !== undefined && (
        <Image source={{ uri: localUri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** Retries at once while the files are on the device, and otherwise asks for the video again. */
function FailureNotice({ reel, reason }: { reel: Reel; reason: RefusalReason }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const findReelFiles = useFindReelFiles();
  const postReel = usePostReel(reel.id);

  function retryUpload(): void {
    const files = findReelFiles(reel.id);
    if (files) postReel.mutate({ details: reelDetailsSchema.parse(reel), files });
    else router.push(`/owner/reels/${reel.id}`);
  }

  return (
    <Notice
      icon={CircleAlert}
      tone="danger"
      message={t(`reels.failures.${reason}`, {
        ...VIDEO_LIMITS,
        defaultValue: getReasonMessage(reason),
      })}
      action={
        postReel.isPending ? undefined : { label: t('reels.owner.retry'), onPress: retryUpload }
      }
    />
  );
}

interface OwnReelCardProps {
  reel: Reel;
  now: number;
  onRemove: () => void;
}

export function OwnReelCard({ reel, now, onRemove }: OwnReelCardProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const isOnline = useIsOnline();
  const state = useOwnReelState(reel, now);
  const isUploading = state.status === 'uploading';
  const title = reel.caption || t('reels.owner.noCaption');
  const statusLabel = t(`reels.owner.statuses.${state.status}`);
  const details = isUploading
    ? formatNumber(state.fraction, { style: 'percent' })
    : joinDetails(
        reel.status === 'live' && t('reels.owner.likeCount', { count: reel.likeCount }),
        formatTimeAgo(reel.createdAt, now),
      );

  return (
    <Card className="gap-2 p-2.5">
      <View className="flex-row items-center gap-1">
        <Touchable
          label={joinDetails(title, statusLabel, details)}
          disabled={reel.status !== 'live'}
          onPress={() => router.push(getListingHref({ type: 'reel', sourceId: reel.id }))}
          className="flex-1 flex-row items-center gap-3"
        >
          <Thumbnail reel={reel} />
          <View className="flex-1 items-start gap-1">
            <Badge label={statusLabel} tone={STATUS_TONES[state.status]} />
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" tone="muted" isNumeric>
              {details}
            </Text>
          </View>
        </Touchable>
        <IconButton
          label={t(isUploading ? 'reels.owner.cancel' : 'reels.owner.remove')}
          icon={isUploading ? X : Trash}
          variant="plain"
          tone="muted"
          disabled={!isOnline}
          onPress={onRemove}
        />
      </View>
      {isUploading && <ProgressBar label={statusLabel} fraction={state.fraction} />}
      {state.status === 'failed' && (
        <FailureNotice key={reel.id} reel={reel} reason={state.reason} />
      )}
      <HiddenNotice content={reel} />
    </Card>
  );
}

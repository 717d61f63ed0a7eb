import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import type { ContentSnapshot } from '@/domain/moderation/moderationCase';
import { useServices } from '@/hooks/useServices';
import type { VideoStatus } from '@/services/video/types';

function Player({ videoUrl }: { videoUrl: string }): ReactElement {
  const { t } = useTranslation();
  const { mediaStore, VideoPlayer } = useServices();
  const [status, setStatus] = useState<VideoStatus>('loading');
  const uri = mediaStore.resolveUrl(videoUrl);
  if (uri === null || status === 'error') {
    return <Notice icon={VideoOff} message={t('moderation.queue.videoUnavailable')} />;
  }
  return (
    <View className="aspect-[3/4] overflow-hidden rounded-card bg-subtle">
      <VideoPlayer
        uri={uri}
        isPlaying
        isMuted={false}
        contentFit="contain"
        onStatusChange={setStatus}
      />
    </View>
  );
}

interface CaseVideoProps {
  videoUrl: string;
  snapshot: ContentSnapshot;
}

/** A reel's thumbnail, which plays the video in a sheet even while the reel is hidden. */
export function CaseVideo({ videoUrl, snapshot }: CaseVideoProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('moderation.queue.playVideo')}
        onPress={() => setIsOpen(true)}
        className="items-center justify-center self-start"
      >
        <Photo url={snapshot.imageUrls[0]} category={snapshot.category} className="h-28 w-20" />
        <View className="absolute h-9 w-9 items-center justify-center rounded-full bg-surface">
          <Icon icon={Play} size={16} isFilled />
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('moderation.types.reel')} onClose={() => setIsOpen(false)}>
          <Player videoUrl={videoUrl} />
          <Button label={t('common.close')} variant="secondary" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { isReelMuted } from '@/state/reels';

export function MuteButton(): ReactElement {
  const { t } = useTranslation();
  const isMuted = isReelMuted.useValue();
  return (
    <IconButton
      label={t(isMuted ? 'reels.player.unmute' : 'reels.player.mute')}
      icon={isMuted ? VolumeX : Volume2}
      onPress={() => isReelMuted.setValue(!isMuted)}
    />
  );
}

import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormBody } from '@/components/ui/FormBody';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import {
  type Reel,
  REEL_CAPTION_MAX_LENGTH,
  type ReelDetails,
  reelDetailsSchema,
} from '@/domain/reels/reel';
import { useCloseEditor } from '@/hooks/catalogue/useCloseEditor';
import { useZodForm } from '@/hooks/core/useZodForm';
import type { PickedReel } from '@/hooks/reels/usePickReelFiles';
import { usePostReel } from '@/hooks/reels/useReelUpload';

import { KindField } from './KindField';
import { VideoField } from './VideoField';

const NEW_REEL_DETAILS: ReelDetails = { caption: '', kind: 'update', linkedListingId: null };

/** Posts a new reel, or a failed `reel` with another video. */
export function ReelEditor({ reel }: { reel: Reel | null }): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useZodForm(
    reelDetailsSchema,
    reel ? reelDetailsSchema.parse(reel) : NEW_REEL_DETAILS,
  );
  const caption = useWatch({ control, name: 'caption' });
  const [picked, setPicked] = useState<PickedReel | null>(null);
  const postReel = usePostReel(reel?.id ?? null);
  useCloseEditor(postReel.isSuccess, t('reels.editor.started'));

  return (
    <>
      <FormBody
        submitLabel={t('reels.editor.post')}
        onSubmit={handleSubmit(
          (details) => picked && postReel.mutate({ details, files: picked.files }),
        )}
        isSubmitting={postReel.isPending}
      >
        {reel && <Notice icon={RotateCw} tone="muted" message={t('reels.editor.retryNotice')} />}
        <VideoField
          picked={picked}
          onPicked={setPicked}
          error={formState.isSubmitted && !picked ? t('reels.editor.videoRequired') : undefined}
        />
        <TextField
          control={control}
          name="caption"
          label={t('reels.editor.caption')}
          placeholder={t('reels.editor.captionPlaceholder')}
          hint={t('reels.editor.captionLength', {
            length: caption.length,
            maxLength: REEL_CAPTION_MAX_LENGTH,
          })}
          isOptional
          multiline
        />
        <KindField control={control} />
      </FormBody>
      <DiscardGuard
        hasUnsavedChanges={(formState.isDirty || picked !== null) && !postReel.isSuccess}
      />
    </>
  );
}

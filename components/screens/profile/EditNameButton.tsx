import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { displayNameFormSchema } from '@/domain/users/user';
import { useIsOnline } from '@/hooks/core/useIsOnline';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useProfile, useUpdateSettings } from '@/hooks/users/useProfile';

function EditNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const updateSettings = useUpdateSettings();
  const form = useZodForm(displayNameFormSchema, { displayName: useProfile().displayName });
  const submitForm = form.handleSubmit((values) =>
    updateSettings.mutate(values, { onSuccess: onClose }),
  );

  return (
    <Sheet title={t('profile.editName')} onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        label={t('session.nameLabel')}
        hint={isOnline ? t('profile.nameHint') : t('refusals.offline')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button
        label={t('common.save')}
        onPress={submitForm}
        isLoading={updateSettings.isPending}
        isDisabled={!isOnline}
      />
    </Sheet>
  );
}

export function EditNameButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('profile.editName')}
        icon={Pencil}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <EditNameSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

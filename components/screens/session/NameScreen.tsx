import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormBody } from '@/components/ui/FormBody';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import { displayNameFormSchema } from '@/domain/users/user';
import { useZodForm } from '@/hooks/core/useZodForm';
import { useSignOut } from '@/hooks/session/useAuth';
import { useCreateProfile } from '@/hooks/users/useProfile';

import { Wordmark } from './Wordmark';

export function NameScreen({ suggestedName }: { suggestedName: string }): ReactElement {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  const signOut = useSignOut();
  const form = useZodForm(displayNameFormSchema, { displayName: suggestedName });
  const submitForm = form.handleSubmit(({ displayName }) => createProfile.mutate(displayName));

  return (
    <Screen>
      <FormBody
        submitLabel={t('common.continue')}
        onSubmit={submitForm}
        isSubmitting={createProfile.isPending}
      >
        <View className="gap-3 pt-8">
          <Wordmark />
          <Heading variant="display">{t('session.nameTitle')}</Heading>
          <Text tone="muted">{t('session.nameMessage')}</Text>
        </View>
        <TextField
          control={form.control}
          name="displayName"
          label={t('session.nameLabel')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
        <TextButton
          label={t('session.useAnotherAccount')}
          onPress={() => signOut.mutate()}
          className="self-start"
        />
      </FormBody>
    </Screen>
  );
}

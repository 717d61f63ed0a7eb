import type { MutationStatus } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormBody } from '@/components/ui/FormBody';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Locality } from '@/domain/localities/locality';
import type { Store } from '@/domain/stores/store';
import type { StoreFormValues } from '@/domain/stores/storeForm';
import { showToast } from '@/hooks/core/useToast';
import { useStoreForm } from '@/hooks/stores/useStoreForm';

import { AboutFields } from './AboutFields';
import { ContactFields } from './ContactFields';
import { HoursField } from './HoursField';
import { PinStep } from './PinStep';
import { RegionFields } from './RegionFields';
import { VisibilityField } from './VisibilityField';

interface StoreEditorProps {
  title: string;
  submitLabel: string;
  localities: Locality[];
  /** `null` for a new store. */
  store: Store | null;
  saveStatus: MutationStatus;
  onSubmit: (values: StoreFormValues) => void;
}

export function StoreEditor(props: StoreEditorProps): ReactElement {
  const { title, submitLabel, localities, store, saveStatus, onSubmit } = props;
  const { t } = useTranslation();
  const { form, region, movePin } = useStoreForm(localities, store);
  const [isPickingPin, setIsPickingPin] = useState(false);
  const [isUploading, setIsUploading] = useState(false);
  const { isDirty } = form.formState;

  // The invalid field may be out of view, and only a text field scrolls itself in.
  const submitForm = form.handleSubmit(onSubmit, (errors) => {
    const fieldNames = Object.keys(errors).map((name) =>
      t(`stores.editor.fields.${name}`, { defaultValue: name }),
    );
    showToast(t('stores.editor.invalid', { fields: fieldNames.join(', ') }), 'error');
  });

  return (
    <View className="flex-1">
      {/* If the view could be flattened, toggling aria-hidden would detach the native form. */}
      <View collapsable={false} aria-hidden={isPickingPin} className="flex-1">
        <Screen>
          <ScreenHeader title={title} />
          <FormBody
            submitLabel={submitLabel}
            onSubmit={submitForm}
            isSubmitting={saveStatus === 'pending'}
            isSubmitDisabled={isUploading}
          >
            {store && <VisibilityField form={form} />}
            <AboutFields
              form={form}
              isSubmitted={saveStatus !== 'idle'}
              onUploadingChange={setIsUploading}
            />
            <SectionHeader title={t('stores.editor.visitSection')} className="-mb-3" />
            <ContactFields form={form} onPickPin={() => setIsPickingPin(true)} />
            <HoursField form={form} />
            <RegionFields
              form={form}
              localities={localities}
              region={region}
              savedCurrency={store?.currency}
            />
          </FormBody>
        </Screen>
      </View>
      {isPickingPin && (
        <PinStep
          position={form.getValues('position')}
          onConfirm={movePin}
          onClose={() => setIsPickingPin(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={(isDirty || isUploading) && saveStatus !== 'success'} />
    </View>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { useNearestLocality } from '@/hooks/location/useLocalities';
import type { StoreForm } from '@/hooks/stores/useStoreForm';

interface ContactFieldsProps {
  form: StoreForm;
  onPickPin: () => void;
}

export function ContactFields({ form, onPickPin }: ContactFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'position' });
  const position = field.value ?? null;
  const locality = useNearestLocality(position);
  const pinText = locality
    ? t('stores.editor.pinNear', { name: locality.name })
    : t('stores.editor.pinPlaced');

  return (
    <>
      <Field
        label={t('stores.editor.fields.position')}
        hint={t('stores.editor.pinHint')}
        error={fieldState.error?.message}
      >
        <ListGroup>
          <ListRow
            label={t(position ? 'stores.editor.movePin' : 'stores.editor.placePin')}
            icon={MapPin}
            value={position ? pinText : undefined}
            onPress={onPickPin}
          />
        </ListGroup>
      </Field>
      <TextField
        control={control}
        name="address"
        label={t('stores.editor.fields.address')}
        isOptional
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="phone"
        label={t('stores.editor.fields.phone')}
        hint={t('stores.editor.phoneHint')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import StoreIcon from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CategoryChips } from '@/components/ui/CategoryChips';
import { ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { RequirementFormValues } from '@/domain/requirements/requirement';
import { useSearchArea } from '@/hooks/location/useSearchArea';

import { StorePickerSheet } from './StorePickerSheet';
import { TargetStore } from './TargetStore';

interface TargetFieldsProps {
  form: UseFormReturn<RequirementFormValues>;
}

/** Who receives the requirement: every store of a category nearby, or one store. */
export function TargetFields({ form: { control, setValue } }: TargetFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { radiusKm } = useSearchArea();
  const [isPicking, setIsPicking] = useState(false);
  const { field: storeField } = useController({ control, name: 'storeId' });
  const { field: categoryField, fieldState } = useController({ control, name: 'category' });
  const storeId = storeField.value;

  return (
    <>
      <Field
        label={t('requirements.form.target')}
        hint={storeId === null ? t('requirements.form.nearbyHint', { radiusKm }) : undefined}
      >
        <SegmentedControl
          options={[
            { value: 'nearby', label: t('requirements.form.nearby'), icon: MapPin },
            { value: 'store', label: t('requirements.form.oneStore'), icon: StoreIcon },
          ]}
          value={storeId === null ? 'nearby' : 'store'}
          onChange={(target) =>
            target === 'store' ? setIsPicking(true) : storeField.onChange(null)
          }
        />
        {storeId !== null && (
          <TargetStore
            storeId={storeId}
            onLoad={(store) => setValue('category', store.category, { shouldValidate: true })}
            onChange={() => setIsPicking(true)}
          />
        )}
      </Field>
      {storeId === null && (
        <Field label={t('requirements.form.category')} error={fieldState.error?.message}>
          <ChipGroup>
            <CategoryChips selected={categoryField.value} onSelect={categoryField.onChange} />
          </ChipGroup>
        </Field>
      )}
      {isPicking && (
        <StorePickerSheet
          initialCategory={categoryField.value ?? null}
          onSelect={(store) => {
            storeField.onChange(store.id);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

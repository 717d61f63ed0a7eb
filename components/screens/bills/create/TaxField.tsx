import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { type BillDraft, TAX_MODES } from '@/domain/bills/billForm';
import type { BillFormControl } from '@/hooks/bills/useBillForm';

export function TaxField({ control }: { control: BillFormControl }): ReactElement {
  const { t } = useTranslation();
  const { value: taxMode, onChange: setTaxMode } = useController({
    control,
    name: 'taxMode',
  }).field;
  const { onChange: setTaxText } = useController({ control, name: 'taxText' }).field;

  function changeMode(mode: BillDraft['taxMode']): void {
    if (mode === taxMode) return;
    setTaxMode(mode);
    setTaxText('');
  }

  return (
    <>
      <Field label={t('bills.tax')}>
        <SegmentedControl
          options={TAX_MODES.map((value) => ({
            value,
            label: t(`bills.create.taxModes.${value}`),
          }))}
          value={taxMode}
          onChange={changeMode}
        />
      </Field>
      {taxMode !== 'none' && (
        <TextField
          control={control}
          name="taxText"
          label={t(`bills.create.taxFields.${taxMode}`)}
          inputMode="decimal"
          returnKeyType="done"
        />
      )}
    </>
  );
}

import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import type { Locality } from '@/domain/localities/locality';
import type { RegionDefaults } from '@/domain/stores/regionDefaults';
import type { StoreForm } from '@/hooks/stores/useStoreForm';
import { formatTimeZone } from '@/locales/formatStore';

import { OptionSearchRow } from './OptionSearchRow';
import { findCurrencyOptions, findTimeZoneOptions } from './regionOptions';

interface RegionFieldsProps {
  form: StoreForm;
  localities: Locality[];
  region: RegionDefaults;
  /** The currency of an existing store, which its prices are in. */
  savedCurrency: string | undefined;
}

export function RegionFields(props: RegionFieldsProps): ReactElement {
  const { form, localities, region, savedCurrency } = props;
  const { t } = useTranslation();
  const currency = useController({ control: form.control, name: 'currency' }).field;
  const timeZone = useController({ control: form.control, name: 'timeZone' }).field;

  return (
    <Field label={t('stores.editor.region')} hint={t('stores.editor.regionHint')}>
      <ListGroup>
        <OptionSearchRow
          label={t('stores.editor.fields.currency')}
          icon={Coins}
          searchLabel={t('stores.editor.searchCurrency')}
          noMatchMessage={t('stores.editor.noCurrency')}
          value={currency.value}
          valueLabel={currency.value}
          findOptions={(text) => findCurrencyOptions(text, [currency.value, region.currency])}
          onChange={currency.onChange}
        />
        <OptionSearchRow
          label={t('stores.editor.fields.timeZone')}
          icon={Globe}
          searchLabel={t('stores.editor.searchTimeZone')}
          noMatchMessage={t('stores.editor.noTimeZone')}
          value={timeZone.value}
          valueLabel={formatTimeZone(timeZone.value)}
          findOptions={(text) =>
            findTimeZoneOptions(localities, text, [timeZone.value, region.timeZone])
          }
          onChange={timeZone.onChange}
        />
      </ListGroup>
      {savedCurrency !== undefined && savedCurrency !== currency.value && (
        <Notice
          icon={Info}
          message={t('stores.editor.currencyChanged', {
            oldCurrency: savedCurrency,
            newCurrency: currency.value,
          })}
        />
      )}
    </Field>
  );
}

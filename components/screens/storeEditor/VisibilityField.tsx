import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { StoreForm } from '@/hooks/stores/useStoreForm';

export function VisibilityField({ form }: { form: StoreForm }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: form.control, name: 'isVisible' }).field;
  return (
    <ListGroup>
      <SwitchRow
        label={t('stores.editor.visible')}
        description={t(value ? 'stores.editor.visibleHint' : 'stores.editor.hiddenHint')}
        value={value}
        onChange={onChange}
      />
    </ListGroup>
  );
}

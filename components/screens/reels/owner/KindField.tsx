import Link from 'lucide-react-native/icons/link';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { REEL_KINDS, type ReelDetails } from '@/domain/reels/reel';
import { useLinkedListing } from '@/hooks/reels/useLinkedListing';
import { useMyStore } from '@/hooks/stores/useMyStore';

import { LinkSheet } from './LinkSheet';

/** The reel's kind and, for a product or an offer, the optional link to it. */
export function KindField({ control }: { control: Control<ReelDetails> }): ReactElement {
  const { t } = useTranslation();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: link } = useController({ control, name: 'linkedListingId' });
  const linkedListing = useLinkedListing({ storeId: useMyStore().id, linkedListingId: link.value });
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Field label={t('reels.editor.kind')}>
      <SegmentedControl
        options={REEL_KINDS.map((value) => ({ value, label: t(`reels.editor.kinds.${value}`) }))}
        value={kind.value}
        onChange={(value) => {
          if (value !== kind.value) link.onChange(null);
          kind.onChange(value);
        }}
      />
      {kind.value !== 'update' && (
        <ListGroup>
          <ListRow
            label={t(`reels.editor.${link.value ? 'linked' : 'links'}.${kind.value}`)}
            icon={Link}
            value={linkedListing?.title}
            onPress={() => setIsChoosing(true)}
          />
        </ListGroup>
      )}
      {isChoosing && kind.value !== 'update' && (
        <LinkSheet
          type={kind.value}
          selectedId={link.value}
          onSelect={(listingId) => {
            link.onChange(listingId);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Field>
  );
}

import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Listing } from '@/domain/listings/listing';

import { ShareSheet } from './ShareSheet';

interface ShareButtonProps {
  listing: Listing;
  className?: string;
}

export function ShareButton({ listing, className }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('common.share')}
        icon={ShareIcon}
        variant="secondary"
        isCompact
        onPress={() => setIsOpen(true)}
        className={className}
      />
      {isOpen && <ShareSheet listing={listing} onClose={() => setIsOpen(false)} />}
    </>
  );
}

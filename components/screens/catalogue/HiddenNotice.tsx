import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { Product } from '@/domain/products/product';

/** Tells the owner that a moderator has hidden a product or an offer, and why. */
export function HiddenNotice({
  content,
}: {
  content: Pick<Product, 'moderationStatus' | 'moderationReason'> | null;
}): ReactElement | null {
  const { t } = useTranslation();
  if (content?.moderationStatus !== 'hidden') return null;
  const reason = t(`stores.moderationReasons.${content.moderationReason ?? 'other'}`);
  return <Notice icon={EyeOff} tone="danger" message={t('catalogue.hidden', { reason })} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfferToEdit } from '@/hooks/offers/useOwnOffers';

import { EditorFallback } from '../EditorFallback';
import { OfferEditor } from './OfferEditor';

export function NewOfferScreen(): ReactElement {
  return <OfferEditor offer={null} />;
}

export function EditOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOfferToEdit(id);
  if (query.data) return <OfferEditor key={id} offer={query.data} />;
  return <EditorFallback title={t('catalogue.offers.edit')} query={query} />;
}

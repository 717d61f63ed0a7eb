import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProductToEdit } from '@/hooks/products/useOwnProducts';

import { EditorFallback } from '../EditorFallback';
import { ProductEditor } from './ProductEditor';

export function NewProductScreen(): ReactElement {
  return <ProductEditor product={null} />;
}

export function EditProductScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProductToEdit(id);
  if (query.data) return <ProductEditor key={id} product={query.data} />;
  return <EditorFallback title={t('catalogue.products.edit')} query={query} />;
}

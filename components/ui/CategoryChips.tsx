import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/constants/categoryIcons';
import { CATEGORIES, type Category } from '@/domain/stores/category';

import { Chip } from './Chip';

interface CategoryChipsProps {
  selected: Category | null | undefined;
  onSelect: (category: Category) => void;
}

/** One chip for each category, for a `ChipRow` or a `ChipGroup`. */
export function CategoryChips({ selected, onSelect }: CategoryChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return CATEGORIES.map((category) => (
    <Chip
      key={category}
      label={t(`categories.${category}`)}
      icon={CATEGORY_ICONS[category]}
      isSelected={category === selected}
      onPress={() => onSelect(category)}
    />
  ));
}

import type { LucideIcon } from 'lucide-react-native';
import Gift from 'lucide-react-native/icons/gift';
import Lamp from 'lucide-react-native/icons/lamp';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Utensils from 'lucide-react-native/icons/utensils';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Category } from '@/domain/stores/category';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  fashion: Shirt,
  electronics: Smartphone,
  food: Utensils,
  home_essentials: Lamp,
  professional_services: Wrench,
  specific_products: Gift,
};

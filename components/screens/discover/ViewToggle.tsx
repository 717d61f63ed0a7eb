import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

export type DiscoverView = 'list' | 'map';

interface ViewToggleProps {
  value: DiscoverView;
  onChange: (view: DiscoverView) => void;
}

export function ViewToggle(props: ViewToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl<DiscoverView>
      options={[
        { value: 'list', label: t('discover.list'), icon: List },
        { value: 'map', label: t('discover.map'), icon: MapIcon },
      ]}
      className={props.value === 'map' ? 'border border-border' : 'border border-subtle'}
      {...props}
    />
  );
}

import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { OfferPhase } from '@/domain/offers/offer';
import { useOwnOffers } from '@/hooks/offers/useOwnOffers';

import { OwnOfferCard } from './OwnOfferCard';

const PHASES: OfferPhase[] = ['active', 'scheduled', 'expired'];
const EMPTY_ICONS = { active: Tag, scheduled: CalendarClock, expired: Hourglass };

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [phase, setPhase] = useState<OfferPhase>('active');
  const { query, offers, now } = useOwnOffers(phase);

  return (
    <Screen dataUpdatedAt={query.dataUpdatedAt}>
      <ScreenHeader title={t('catalogue.offers.title')} />
      <SegmentedControl
        options={PHASES.map((value) => ({ value, label: t(`catalogue.offers.${value}List.tab`) }))}
        value={phase}
        onChange={setPhase}
        className="mx-4 mb-3 mt-1"
      />
      <PagedList
        key={phase}
        query={query}
        items={offers}
        renderItem={(offer) => <OwnOfferCard offer={offer} now={now} />}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[phase]}
            title={t(`catalogue.offers.${phase}List.emptyTitle`)}
            message={t(`catalogue.offers.${phase}List.emptyMessage`)}
          />
        }
      />
      <ScreenFooter>
        <Button
          label={t('catalogue.offers.add')}
          icon={Plus}
          onPress={() => router.push('/owner/offers/new')}
        />
      </ScreenFooter>
    </Screen>
  );
}

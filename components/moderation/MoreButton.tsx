import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { getContentId, type ReportTarget } from '@/domain/moderation/report';
import { useProfile } from '@/hooks/users/useProfile';

import { BlockSheet, type NamedStore } from './BlockSheet';
import { ReportSheet } from './ReportSheet';

interface MoreButtonProps extends Pick<ComponentProps<typeof IconButton>, 'variant' | 'tone'> {
  /** The store that published the item; `null` for a requirement. */
  store: NamedStore | null;
  target: ReportTarget;
}

/** Offers to report an item and to block its store. A store's owner gets no button. */
export function MoreButton({ store, target, variant, tone }: MoreButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { storeId: ownStoreId, blockedStoreIds, reportedContentIds } = useProfile();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const canReport = !reportedContentIds.includes(getContentId(target));
  const canBlock = store !== null && !blockedStoreIds.includes(store.id);
  if (store?.id === ownStoreId || !(canReport || canBlock)) return null;

  return (
    <>
      <IconButton
        label={t('moderation.more')}
        icon={Ellipsis}
        variant={variant}
        tone={tone}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={t('moderation.more')} onClose={closeSheet}>
          <ListGroup>
            {canReport && (
              <ListRow
                label={t(`moderation.report.titles.${target.targetType}`)}
                icon={Flag}
                onPress={() => setOpenSheet('report')}
              />
            )}
            {canBlock && (
              <ListRow
                label={t('moderation.block.action', { storeName: store.name })}
                icon={Ban}
                isDestructive
                onPress={() => setOpenSheet('block')}
              />
            )}
          </ListGroup>
        </Sheet>
      )}
      {openSheet === 'report' && <ReportSheet target={target} onClose={closeSheet} />}
      {openSheet === 'block' && store && <BlockSheet store={store} onClose={closeSheet} />}
    </>
  );
}

/** The button for a store itself: on its profile, its reply and its bill. */
export function StoreMoreButton({
  store,
  ...buttonProps
}: Omit<MoreButtonProps, 'target'> & { store: NamedStore }): ReactElement {
  const target = { targetType: 'store', targetId: store.id } as const;
  return <MoreButton key={store.id} store={store} target={target} {...buttonProps} />;
}

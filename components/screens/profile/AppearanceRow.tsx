import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { APPEARANCES, setAppearance, useAppearanceState } from '@/state/appearance';

export function AppearanceRow(): ReactElement {
  const { t } = useTranslation();
  const appearance = useAppearanceState((state) => state.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        label={t('profile.appearance')}
        icon={Moon}
        value={t(`profile.appearances.${appearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('profile.appearance')} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {APPEARANCES.map((option) => (
              <OptionRow
                key={option}
                label={t(`profile.appearances.${option}`)}
                isSelected={option === appearance}
                onPress={() => {
                  setAppearance(option);
                  setIsSheetOpen(false);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}

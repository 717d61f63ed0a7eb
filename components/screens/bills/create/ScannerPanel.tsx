import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { isBillCode, normalizeBillCode } from '@/domain/users/billCode';
import { useServices } from '@/hooks/useServices';
import { playSelectionHaptic } from '@/services/haptics';

interface ScannerPanelProps {
  onScanCode: (code: string) => void;
  onError: () => void;
}

/** The camera, which keeps scanning past a QR code that is not a bill code. */
export function ScannerPanel({ onScanCode, onError }: ScannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { Viewfinder } = useServices().codeScanner;
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  const hint = t(hasSeenOtherCode ? 'bills.create.scanInvalid' : 'bills.create.scanHint');
  useAnnouncement(hint);

  function handleScan(text: string): void {
    const code = normalizeBillCode(text);
    if (!isBillCode(code)) return setHasSeenOtherCode(true);
    playSelectionHaptic();
    onScanCode(code);
  }

  return (
    <>
      <ThemeScope
        scheme="dark"
        className="h-64 items-center justify-center overflow-hidden rounded-card bg-subtle"
      >
        <Viewfinder onScan={handleScan} onError={onError} />
        <View className="pointer-events-none h-44 w-44 rounded-3xl border-2 border-foreground" />
      </ThemeScope>
      <Text variant="caption" tone={hasSeenOtherCode ? 'danger' : 'muted'}>
        {hint}
      </Text>
    </>
  );
}

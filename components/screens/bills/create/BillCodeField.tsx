import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { findInvalidCharacter } from '@/domain/users/billCode';
import type { BillFormControl } from '@/hooks/bills/useBillForm';
import { useShopperLookup } from '@/hooks/bills/useShopperLookup';
import { useServices } from '@/hooks/useServices';
import { getReasonMessage } from '@/locales/errorMessages';

import { CodeInput } from './CodeInput';
import { LookupStatus } from './LookupStatus';
import { ScannerPanel } from './ScannerPanel';

type CameraState = 'closed' | 'scanning' | 'refused' | 'failed';

export function BillCodeField({ control }: { control: BillFormControl }): ReactElement {
  const { t } = useTranslation();
  const { codeScanner } = useServices();
  const { field, fieldState } = useController({ control, name: 'code' });
  const { value: code, onChange } = field;
  const lookup = useShopperLookup(code);
  const [cameraState, setCameraState] = useState<CameraState>('closed');
  const isScanning = cameraState === 'scanning';

  const label = t('bills.create.codeLabel');
  const character = findInvalidCharacter(code);
  const error = character
    ? getReasonMessage('bill_code_character', { character })
    : fieldState.error?.message;

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setCameraState((await codeScanner.requestPermission()) ? 'scanning' : 'refused');
  }

  function changeCode(newCode: string): void {
    setCameraState('closed');
    onChange(newCode);
  }

  return (
    <Field label={label} error={error}>
      <View className="flex-row gap-1.5">
        <CodeInput
          label={label}
          code={code}
          isInvalid={error !== undefined || lookup.isError}
          onChange={changeCode}
        />
        <IconButton
          label={t(isScanning ? 'bills.create.stopScanning' : 'bills.create.scan')}
          icon={isScanning ? X : ScanLine}
          variant="primary"
          onPress={() => (isScanning ? setCameraState('closed') : openCamera())}
          className="h-button w-button rounded-control"
        />
      </View>
      {isScanning && (
        <ScannerPanel onScanCode={changeCode} onError={() => setCameraState('failed')} />
      )}
      {cameraState === 'refused' && (
        <Notice
          icon={CameraOff}
          message={t('bills.create.cameraRefused')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      {cameraState === 'failed' && (
        <Notice icon={CameraOff} message={t('bills.create.cameraFailed')} />
      )}
      {!isScanning && error === undefined && <LookupStatus lookup={lookup} />}
    </Field>
  );
}

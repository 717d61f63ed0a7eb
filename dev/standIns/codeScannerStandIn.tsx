import type { ReactElement } from 'react';

import { TextInput } from '@/components/ui/TextInput';
import type { CodeScanner, ViewfinderProps } from '@/services/codeScanner/types';

const LABEL = 'Text of the QR code';

/** Takes a QR code's text from the keyboard, in place of the camera. */
function Viewfinder({ onScan }: ViewfinderProps): ReactElement {
  return (
    <TextInput
      aria-label={LABEL}
      placeholder={LABEL}
      onChangeText={onScan}
      className="absolute inset-0 text-center"
    />
  );
}

export const codeScannerStandIn: CodeScanner = {
  requestPermission: async () => true,
  Viewfinder,
};

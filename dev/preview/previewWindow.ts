import type { EmulatorPorts } from '../emulators';
import type { GoogleAccount } from '../testLogins';

export interface PreviewOptions {
  ports: EmulatorPorts;
  /** The account to sign in before the first render. */
  account?: GoogleAccount;
}

/** The interface between the preview and the screenshot runner. */
declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    navigateTo?: (path: string) => void;
  }
}

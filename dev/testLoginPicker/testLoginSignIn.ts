import { create } from 'zustand';

import type { GoogleSignIn } from '@/services/googleSignIn/types';

import { createTestCredential, type GoogleAccount } from '../testLogins';

interface PickerState {
  /** Set while the picker is open. An `account` of `null` cancels. */
  selectAccount: ((account: GoogleAccount | null) => void) | null;
}

export const usePickerState = create<PickerState>(() => ({ selectAccount: null }));

/** Stands in for Google's account picker by opening `TestLoginPicker`. */
export const testLoginSignIn: GoogleSignIn = {
  async getCredential() {
    const account = await new Promise<GoogleAccount | null>((selectAccount) =>
      usePickerState.setState({ selectAccount }),
    );
    usePickerState.setState({ selectAccount: null });
    return account && createTestCredential(account);
  },
  signOut: () => Promise.resolve(),
};

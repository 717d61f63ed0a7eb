export const profile = {
  billCodeLabel: 'Bill code {{characters}}',
  billCodeHint: 'Show this bill code at the counter',
  editName: 'Edit name',
  nameHint: 'Stores see your first name when they send you a bill.',
  location: 'Location',
  deviceLocation: 'Current location',
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Shopstroll?',
  signOutMessage:
    'Your bills and saved items stay in your account. Drafts and offline copies are removed from this phone.',
  signOutConfirm: 'Yes, sign out',
};

export const account = {
  delete: 'Delete account',
  confirmTitle: 'Delete your account?',
  confirmMessage: 'This starts straight away and can’t be undone.',
  confirm: 'Delete my account',
  keep: 'Keep my account',
  goesTitle: 'What goes',
  goes: {
    profile: 'Your profile, bill history and insights',
    activity: 'Your requests, photos, follows, likes and saves',
    store: 'Your store, with its products, offers, reels, replies and sales records',
  },
  staysTitle: 'What stays',
  stays: {
    receivedBills: 'Stores keep the bills they sent you, without your name',
    issuedBills: 'Shoppers keep the bills you sent them, with your store’s name and address',
  },
  deletingTitle: 'Deleting your *account*',
  deletingMessage: 'This can take a few minutes. It will finish even if you close the app.',
  signOutNow: 'Sign out now',
  deleted: 'Your account has been deleted.',
};

export const session = {
  headline: 'See it first,\n*then stroll over.*',
  tagline: 'What the shops around you have today, and every bill they give you.',
  continueWithGoogle: 'Continue with Google',
  signInFailed: 'We couldn’t sign you in. Check your connection and try again.',
  showcase: {
    shoes: 'Your size · 400 m',
    bakery: 'Fresh · 250 m',
    plants: '20% off · 800 m',
    headphones: 'In stock · 1.1 km',
  },
  nameTitle: 'What should we *call you?*',
  nameMessage: 'Stores see your first name when they send you a bill, and at no other time.',
  nameLabel: 'Your name',
  useAnotherAccount: 'Use another account',
};

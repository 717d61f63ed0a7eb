export const legal = {
  consent: 'By continuing you accept the terms and privacy policy.',
  contactSupport: 'Contact support',
  supportUnavailable: 'No mail app opened. Write to {{email}}.',
  version: 'Shopstroll {{version}}',
  about: { link: 'Help', title: 'Help and legal' },
  terms: {
    link: 'Terms',
    title: 'Terms of use',
    sections: [
      {
        heading: 'What Shopstroll does',
        body: 'Shopstroll shows what nearby stores say they have, carries your requirements to them and keeps the bills they send you. It sells nothing and takes no payments. A purchase is between you and the store.',
      },
      {
        heading: 'Prices and availability',
        body: 'Stores write their own products, prices, offers, hours and replies, and these can be out of date. What you can find depends on where you are and on which stores take part.',
      },
      {
        heading: 'What you post',
        body: 'You keep the rights to your text, photos and videos, and let Shopstroll store and show them in the app. Post only what is yours to post. Spam, misleading claims, and offensive or illegal content are not tolerated.',
      },
      {
        heading: 'If you run a store',
        body: 'List only a business that you own or manage. Send a bill only for a real purchase. You are responsible for its amounts, and for any tax invoice that the law requires.',
      },
      {
        heading: 'Reports and moderation',
        body: 'You can report a store, product, offer, reel or requirement, and block a store. A moderator can hide what breaks these terms. Its owner sees the reason and can contact support.',
      },
      {
        heading: 'Search and insights',
        body: 'AI helps to read your searches and to describe your spending. It can be wrong, and it is not financial advice.',
      },
      {
        heading: 'Leaving',
        body: 'You can delete your account at any time from Profile.',
      },
    ],
  },
  privacy: {
    link: 'Privacy',
    title: 'Privacy policy',
    sections: [
      {
        heading: 'What we keep',
        body: 'The name, email address and picture link of your Google account, for signing in. The name you choose, your bill code, and what you follow, like, save, post, report and block. The bills that stores send you, and the insights about them. If you run a store, everything you publish, your replies and the bills you send.',
      },
      {
        heading: 'Your location',
        body: 'Your phone’s location is used to look up the stores around you and is not saved to your account. A place that you pick by hand is saved. A requirement keeps its position to about 100 m, so that it reaches nearby stores. Stores aren’t shown that position, but one that keeps moving its own pin could work it out. A requirement sent to one store doesn’t allow this.',
      },
      {
        heading: 'What stores see',
        body: 'For a requirement: its text, its photos and a rough distance, never your name or position. For a bill: your first name and a random account ID, once you give them your bill code. Moderators see what is reported. Stores see how many followers and likes they have, not who they are. Location tags are removed from photos and videos before they are uploaded. A GPS track that an action camera or a drone records within a video is not.',
      },
      {
        heading: 'What the AI receives',
        body: 'For a search: the text that you typed, and nothing else. Its reading of that text is kept for about a week, with no link to you. For insights: your number of bills and your totals by category, month and store, with each store’s name replaced by a label. It never receives your name, your location or the items on a bill.',
      },
      {
        heading: 'Who else handles it',
        body: 'Google Firebase runs sign-in, the database and the server. Photos and videos are in Shopstroll’s file storage, where anyone with a file’s link can open it. The AI runs on a service that Shopstroll chooses. Apple or Google draws the map. There are no ads and no analytics, and your data is not sold.',
      },
      {
        heading: 'On your phone',
        body: 'Your last Discover list, saved items, bills, drafts and recent searches are kept on your phone so that they work offline. Signing out erases them.',
      },
      {
        heading: 'Deleting your data',
        body: 'Deleting your account removes your profile, posts, photos, videos and store. A bill has two sides, so the other side keeps its copy: a store without your name or ID, and a shopper with your store’s name and address.',
      },
    ],
  },
  credits: {
    title: 'Data and credits',
    sections: [
      {
        heading: 'Place names',
        body: 'From GeoNames (geonames.org), under the Creative Commons Attribution 4.0 licence. The list is shortened to towns and city districts.',
      },
      {
        heading: 'Time zones',
        body: 'Boundaries from timezone-boundary-builder, © OpenStreetMap contributors, under the Open Database Licence.',
      },
      {
        heading: 'Pictures and icons',
        body: 'Fluent Emoji, © Microsoft, under the MIT licence. Lucide icons, under the ISC licence.',
      },
      {
        heading: 'Typefaces',
        body: 'Geist and Fraunces, under the SIL Open Font Licence.',
      },
    ],
  },
};

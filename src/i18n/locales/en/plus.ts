export const plusFeatures = {
  vows: { name: 'Up to ten active vows', description: 'Instead of four at a time' },
  journal: { name: 'Full journal', description: 'Search every line from every vow' },
  weekdays: { name: 'Slips by weekday', description: 'See which days are the hard ones' },
  history: { name: 'Day history', description: 'Every day of every vow in one list' },
  checkin: { name: 'A check-in time for each vow', description: 'Be asked when it suits that vow' },
  looks: { name: 'Companion looks', description: 'Ember, blue and green flames' },
} as const;

export const upgrade = {
  title: 'Vowfire Plus',
  pitch: 'More room for your vows. Pay once, with no subscription.',
  limitPitch:
    'Your {{limit}} free vows are in use. Plus makes room for ten. Pay once, with no subscription.',
  oneTime: 'One payment, no subscription',
  freeNote: 'Check-ins, craving help, awards and each vow’s journal are always free.',
  loadingPrice: 'Getting the price…',
  pay: 'Pay {{price}}',
  paying: 'Paying…',
  restore: 'Restore purchase',
  restoring: 'Restoring…',
  restored: 'Plus is restored.',
  activeTitle: 'Plus is yours',
  failures: {
    cancelled: { title: 'Cancelled', body: 'You were not charged.' },
    offline: { title: 'The store is out of reach', body: 'Check your connection and try again.' },
    refused: {
      title: 'The store refused',
      body: 'Check your store account and payment method, then try again.',
    },
    pending: {
      title: 'Waiting for approval',
      body: 'Plus unlocks by itself once the payment goes through.',
    },
    notFound: { title: 'Nothing to restore', body: 'This store account has not bought Plus.' },
    purchaseNotSaved: {
      title: 'Paid, but not saved yet',
      body: 'Your purchase is safe. Free some space, then tap Restore purchase.',
    },
    priceUnavailable: {
      title: 'The price is not available',
      body: 'Check that you are signed in to the store, then try again.',
    },
  },
} as const;

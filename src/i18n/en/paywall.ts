export const paywall = {
  headline: 'Make your best pour again',
  benefits: {
    recipes: 'Every recipe, beside its photos',
    scaling: 'Amounts scaled to any canvas',
    insights: 'See which techniques work best',
  },
  plansLabel: 'Plans',
  planNames: { yearly: 'Yearly', monthly: 'Monthly' },
  periods: { yearly: ' / year', monthly: ' / month' },
  saving: 'Save {{percent}}%',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  renewal: {
    yearly:
      'A subscription is required to use the app. Renews automatically at {{price}} a year until you cancel.',
    monthly:
      'A subscription is required to use the app. Renews automatically at {{price}} a month until you cancel.',
  },
  checking: 'Checking your subscription…',
  storeUnreachable: 'We couldn’t reach the store. Check your connection and try again.',
  unconfirmed: 'We need to confirm your subscription. Connect to the internet and try again.',
  outcomes: {
    pending: 'Your purchase is waiting for approval. Your logbook opens as soon as it goes through.',
    purchaseFailed: 'The purchase didn’t go through. Please try again.',
    restored: 'Your subscription is active.',
    nothingToRestore: 'We found no active subscription for this store account.',
    restoreFailed: 'We couldn’t restore your purchases. Check your connection and try again.',
  },
  poursSafe_one: 'Your pour is safe',
  poursSafe_other: 'Your {{count, number}} pours are safe',
  exportPours: 'Back up or export at any time',
} as const;

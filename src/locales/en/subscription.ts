export const subscription = {
  plus: 'Splitline Plus',
  headline: 'Race with\na plan.',
  benefits: {
    watchTargets: { title: 'Pacing on your watch', detail: 'See if you’re ahead or behind' },
    tunedPacing: { title: 'Pacing tuned to you', detail: 'Targets from your own splits' },
    personalPrediction: { title: 'Your own prediction', detail: 'It sharpens with every race' },
    benchmarks: {
      title: 'Benchmarks and history',
      detail: 'Every race vs. your age group',
    },
    coach: { title: 'A coach who knows you', detail: 'Answers from your own splits' },
  },

  billingPeriod: 'Billing period',
  periods: { yearly: 'Yearly', monthly: 'Monthly' },
  prices: { yearly: '{{price}} a year', monthly: '{{price}} a month' },
  saving: 'Save {{percent}}%',
  cancelAnyTime: 'Cancel any time',
  loadingOffers: 'Loading prices',
  subscribe: 'Subscribe',
  startTrial: {
    day: 'Start {{count}}-day free trial',
    month: 'Start {{count}}-month free trial',
  },
  renewal: '{{price}}. Renews until you cancel.',
  renewalAfterTrial: 'Then {{price}}. Renews until you cancel.',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  checkAgain: 'Check again',
  working: 'One moment…',

  outcomes: {
    subscribed: 'Splitline Plus is on.',
    offline: 'You’re offline. Connect to subscribe or restore a purchase.',
    unavailable: 'The store isn’t available right now. Try again in a moment.',
    pending: 'Your purchase is waiting for approval. Plus turns on as soon as it goes through.',
    refused: 'The store declined the purchase. Check your payment method, then try again.',
    unverified: 'We couldn’t confirm your purchase yet. It’s saved, and we’ll keep trying.',
    invalid: 'We couldn’t confirm this purchase. If you were charged, try Restore purchases.',
    noSubscription: 'We found no active subscription for this store account.',
  },
  claimed: 'Your subscription belongs to another Splitline account.',
  moveSubscription: 'Move it to this account',

  unlock: 'Unlock with Plus',
  locked: {
    fullHistory: {
      title: 'Open every race',
      message: 'Your older races are safe. Plus opens them all, with every split.',
    },
    personalPrediction: {
      title: 'Get your own prediction',
      message: 'Plus predicts your finish from your races, and the range narrows with each one.',
    },
    tunedPacing: {
      title: 'Tune the plan to your splits',
      message: 'Plus shapes each station’s target around how you really race.',
    },
    watchTargets: {
      title: 'Race with targets on your watch',
      message: 'Plus shows on your wrist whether you are ahead or behind.',
    },
    benchmarks: {
      title: 'See where your time goes',
      message: 'Plus ranks your weak spots and compares every split with your age group.',
    },
    coach: {
      title: 'Ask a coach who knows your splits',
      message: 'Plus answers your questions from your own races, heart rate and plan.',
    },
  },

  settings: {
    title: 'Subscription',
    freeTitle: 'Get Splitline Plus',
    freeSubtitle: 'You’re on the free plan',
    trialEnds: 'Free trial ends {{date}}',
    renews: 'Renews {{date}}',
    ends: 'Ends {{date}}',
    ended: 'Plus ended {{date}}. Your races are all still here.',
    claimed:
      'Your subscription belongs to another Splitline account. Restore purchases to move it to this one.',
    manage: 'Manage subscription',
    manageElsewhere: {
      apple: 'To change or cancel, open Subscriptions in your Apple Account.',
      google: 'To change or cancel, open Subscriptions in Google Play.',
    },
  },
} as const;

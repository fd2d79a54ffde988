export const legal = {
  privacy: {
    title: 'Privacy',
    summary:
      'Your races stay on your phone unless you choose to send them. Splitline has no ads, no analytics and no tracking.',
    sections: [
      {
        title: 'As a guest',
        body: 'Your profile, races, plans, sessions and coach conversation are saved on this phone. Your watch gets what it needs to time a race or a session directly from the phone. No account is created for you.',
      },
      {
        title: 'If you sign in',
        body: 'Sign in with Apple gives us an account identifier and the email address that you choose to share. Your profile, races, plans, sessions, reminders and coach conversation, heart rate included, are then backed up to our server on Google Firebase. No other athlete can read them.',
      },
      {
        title: 'Location and heart rate',
        body: 'With your permission, location is used while a race or workout runs, to work out distance and pace. Your route and positions are never saved or sent. Heart rate comes from your watch or a strap that you connect, and is saved as averages with your races and sessions. A paired strap’s name and identifier stay on this phone. If you allow it, the workouts and races that you time are also saved to Apple Health, where they stay until you delete them in the Health app. Health data is never used for advertising or sold.',
      },
      {
        title: 'The coach',
        body: 'The coach asks before it sends anything. Each question goes to our server with your recent messages and a summary of your profile, races and plan. The server answers from them, on its own or with a language model that we run, and doesn’t save or log them.',
      },
      {
        title: 'Subscriptions',
        body: 'Apple or Google takes the payment, and we never see your payment details. Our server checks the store’s receipt and keeps the plan, its dates, a scrambled purchase number and a count of the day’s coach questions. To refresh your benchmarks, the app also sends your division and its sex category.',
      },
      {
        title: 'Export and delete',
        body: 'In Settings you can export your data at any time, on any plan. Delete all data erases this phone’s copy and, if you are signed in, your backup and account. The server keeps the subscription record, no longer linked to you, and a note that the account identifier was deleted.',
      },
      {
        title: 'Questions',
        body: 'Use the developer contact on Splitline’s page in the App Store or Google Play.',
      },
    ],
  },
  terms: {
    title: 'Subscription terms',
    summary:
      'Splitline Plus is a monthly or yearly subscription that renews until you cancel it in the store.',
    sections: [
      {
        title: 'What Plus adds',
        body: 'Your full race history, your own finish prediction, pacing tuned to your splits, targets on Apple Watch, weaknesses and age-group benchmarks, and the coach. The coach needs a connection and has a daily limit on questions.',
      },
      {
        title: 'Price and renewal',
        body: 'The store shows the price before you confirm, and charges your Apple Account or Google Play account. The subscription renews for the same period unless you cancel at least 24 hours before it ends. The store tells you before a price goes up.',
      },
      {
        title: 'Free trial',
        body: 'The store decides whether you can have a trial, usually once per store account. A trial turns into a paid subscription unless you cancel at least 24 hours before it ends.',
      },
      {
        title: 'Canceling and refunds',
        body: 'Cancel in the store, through Manage subscription in Settings. Plus stays on until the end of the period that you paid for. Deleting the app or your data doesn’t cancel it. Apple or Google handles refunds, and a refund ends Plus.',
      },
      {
        title: 'When Plus ends',
        body: 'Paid features lock and nothing is deleted. Your 3 latest races stay open, and your personal bests and exports still include every race.',
      },
      {
        title: 'Phones and accounts',
        body: 'You don’t need a Splitline account to subscribe. On a new phone, use Restore purchases. A subscription belongs to one Splitline account at a time; restoring it while signed in moves it to that account.',
      },
      {
        title: 'Train safely',
        body: 'Predictions, plans and coach answers are estimates from race data, not medical advice. Stop and see a professional if you have pain or feel unwell. Check your event’s rules before racing with a phone or earbuds.',
      },
      {
        title: 'The store’s terms',
        body: 'On iPhone, Apple’s standard Licensed Application End User License Agreement also applies. On Android, the Google Play Terms of Service do.',
      },
    ],
  },
} as const;

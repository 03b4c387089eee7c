export const legal = {
  terms: {
    linkLabel: 'Terms',
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your subscription',
        body: 'Art Pour Logbook needs a monthly or yearly subscription. Both include every feature. The store you installed the app from charges your account the price shown when you subscribe.',
      },
      {
        heading: 'Renewing and canceling',
        body: 'Your subscription renews automatically unless you cancel at least 24 hours before the period ends. Cancel in your store account, which Settings › Manage subscription opens. You keep access until the period ends. Deleting the app doesn’t cancel it. The store handles refunds.',
      },
      {
        heading: 'Working offline',
        body: 'Only subscribing and restoring purchases need a connection. The app confirms your subscription with the store when you open it, and keeps working for 7 days after the last confirmation.',
      },
      {
        heading: 'Your work is yours',
        body: 'You own your photos, recipes and notes. If your subscription ends, nothing is deleted, and you can still make a backup or export a spreadsheet.',
      },
      {
        heading: 'Keep a backup',
        body: 'Your logbook is stored on this device, and we have no copy. Deleting the app deletes it, so save a backup somewhere else from time to time.',
      },
      {
        heading: 'Amounts are a guide',
        body: 'Scaled amounts and paint estimates are worked out from the sizes and recipes you enter. Paints and mediums vary, so your results will too. Follow the safety instructions on your materials.',
      },
      {
        heading: 'License',
        body: 'The app is licensed to you under your store’s standard terms and is provided as is, as far as the law allows. Nothing here limits your rights as a consumer.',
      },
    ],
  },
  privacy: {
    linkLabel: 'Privacy',
    title: 'Privacy policy',
    sections: [
      {
        heading: 'Your logbook stays with you',
        body: 'Your pours, photos, recipes, notes and buyers’ details are stored on this device. We never receive them. The app has no accounts, advertising or usage tracking.',
      },
      {
        heading: 'Camera and photos',
        body: 'The app sees only the photos you take or pick. It keeps its own copy of each, without location or camera details.',
      },
      {
        heading: 'Backups, exports and sharing',
        body: 'Backups and spreadsheets go only where you send them. They include buyers’ details and aren’t encrypted, so keep them somewhere private. A shared image never includes the buyer, price or notes. If your device backs up to iCloud or Google, that backup can include your logbook too.',
      },
      {
        heading: 'Purchases',
        body: 'The store handles payment. The app asks it for prices and whether your subscription is active, and never sees your payment details.',
      },
      {
        heading: 'Crash reports',
        body: 'When something goes wrong, the app may send a report to Sentry, a crash reporting service, so that we can fix it. A report says where in the code the error happened, with the app version and technical details of your device, such as its model and system version. It may carry a random installation ID, and Sentry sees the internet address it came from. Photos and logbook entries are not included.',
      },
      {
        heading: 'Deleting your data',
        body: 'Deleting a pour removes its photos, recipe and sale from this device. Deleting the app removes everything it stored. Backups and exports stay where you saved them.',
      },
    ],
  },
} as const;

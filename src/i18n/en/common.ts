export const common = {
  appName: 'Art Pour Logbook',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  currency: 'Currency',
  delete: 'Delete',
  discard: 'Discard',
  discardChangesTitle: 'Discard your changes?',
  discardChangesMessage: 'What you’ve changed here won’t be saved.',
  done: 'Done',
  edit: 'Edit',
  keepEditing: 'Keep editing',
  labeledValue: '{{label}}: {{value}}',
  loading: 'Loading',
  logPour: 'Log a pour',
  more: 'More',
  moveDown: 'Move down',
  moveUp: 'Move up',
  name: 'Name',
  next: 'Next',
  optional: 'Optional',
  remove: 'Remove {{name}}',
  rename: 'Rename',
  retry: 'Retry',
  save: 'Save',
  share: 'Share',
  sold: 'Sold',
  today: 'Today, {{date}}',
  useDate: 'Use this date',
  pourCount_one: '{{count, number}} pour',
  pourCount_other: '{{count, number}} pours',
  starCount_one: '{{count}} star',
  starCount_other: '{{count}} stars',
} as const;

export const tabs = {
  Gallery: 'Gallery',
  Insights: 'Insights',
  Paints: 'Paints',
  Settings: 'Settings',
} as const;

export const errors = {
  loadHint: 'Nothing has been lost. Please try again.',
  writeFailed: 'That couldn’t be saved. Please try again.',
  storageFull: 'Your device’s storage is full, so that wasn’t saved. Free some space and try again.',
} as const;

export const validation = {
  nameRequired: 'Enter a name.',
  text: {
    required: 'This can’t be empty.',
    tooLong: 'Use {{maxLength, number}} characters or fewer.',
  },
  number: {
    required: 'Enter a number.',
    notNumber: 'Enter just a number, without letters or units.',
    negative: 'This can’t be below 0.',
    zero: 'Enter more than 0.',
    range: 'Enter one number, not a range.',
    zeroDenominator: 'A fraction can’t have 0 on the bottom.',
    tooLarge: 'Enter {{maxValue, number}} or less.',
    tooManyDecimals: 'Use fewer decimal places.',
  },
} as const;

export const startup = {
  failedTitle: 'We couldn’t open your logbook',
  failedMessage:
    'Your pours haven’t been changed. Try again, and restart your device if this keeps happening.',
  storageFullMessage: 'Your device’s storage is full. Free some space and try again.',
  newerVersionTitle: 'Update to open your logbook',
  newerVersionMessage:
    'It was saved by a newer version of Art Pour Logbook. Your pours are safe. Update the app, then try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your saved pours are safe. Try again to return to your gallery.',
} as const;

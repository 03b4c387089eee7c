export const restore = {
  title: 'Restore',
  link: 'Restore from a backup',
  introTitle: 'Bring your pours back',
  introMessage: 'Choose a backup from this or another device. Its name starts with Art-Pour-Logbook.',
  guarantees: {
    preview: 'You’ll see what’s inside first',
    add: 'Missing pours and photos are added',
    retain: 'Nothing is replaced unless you say so',
  },
  select: 'Choose a backup',
  selectAnother: 'Choose another file',
  backupDate: 'Backup from {{date}}',
  additions: 'What will be added',
  otherPours: 'and {{count, number}} more',
  tagCount: 'Tags',
  techniqueCount: 'Techniques and Go-Tos',
  settingsNote: 'Your logbook is empty, so the backup’s settings come back too.',
  missingPhotos_one:
    '{{count, number}} photo isn’t in this backup or on this device. Its pour shows a placeholder.',
  missingPhotos_other:
    '{{count, number}} photos aren’t in this backup or on this device. Their pours show a placeholder.',
  confirm: 'Restore',
  confirmReplace: 'Restore and replace {{count, number}}',
  upToDateTitle: 'Nothing to restore',
  upToDateMessage: 'Everything in this backup is already in your logbook.',
  doneTitle: 'Restore complete',
  doneMessage: 'Here’s what came back from your backup.',
  settingsFailed:
    'Your pours are back, but the backup’s settings couldn’t be saved. You can set them in Settings.',
  openGallery: 'See your gallery',
  conflicts: {
    title_one: '{{count, number}} pour is different',
    title_other: '{{count, number}} pours are different',
    hint: 'Choose which version to keep. A sale that isn’t in the backup stays either way.',
    choiceLabel: 'Version of {{title}}',
    choices: { local: 'Keep mine', backup: 'Use the backup’s' },
    keepAll: 'Keep all mine',
    replaceAll: 'Use all the backup’s',
    backupTitle: '“{{title}}” in the backup',
    differences: 'Different {{fields}}',
    backupIsNewer: 'Newer in the backup',
    removedPhotos_one: 'This deletes {{count}} photo that the backup lacks.',
    removedPhotos_other: 'This deletes {{count}} photos that the backup lacks.',
    fields: {
      title: 'title',
      pourDate: 'date',
      rating: 'rating',
      techniqueId: 'technique',
      photos: 'photos',
      recipe: 'recipe',
      surface: 'surface',
      notes: 'notes',
      tags: 'tags',
      sale: 'sale',
    },
  },
  unchanged: 'Your logbook hasn’t changed',
  problems: {
    notBackup: {
      title: 'That isn’t a backup',
      message:
        'Look for a ZIP file whose name starts with Art-Pour-Logbook. If you’ve unpacked it, zip the whole folder again.',
    },
    multipleBackups: {
      title: 'That’s more than one backup',
      message: 'This file holds several backups. Zip each one on its own and restore them in turn.',
    },
    damaged: {
      title: 'This file is damaged',
      message:
        'It may have been cut short while downloading or copying, or locked with a password. Get a fresh copy and try again.',
    },
    newerVersion: {
      title: 'Update to restore this',
      message: 'It was made by a newer version of Art Pour Logbook. Update the app, then try again.',
    },
    unsafePath: {
      title: 'This backup was altered',
      message:
        'A file name inside it points to another folder, so it isn’t safe to open. Use the original backup.',
    },
    tooLarge: {
      title: 'This backup is too large',
      message:
        'A backup can hold up to {{maxPourCount, number}} pours and {{maxSize}} of text, plus their photos.',
    },
    invalidRecord: {
      title: 'We can’t read this backup',
      message:
        '{{record}} has a missing or invalid value ({{fieldPath}}). Try the original file or another backup.',
    },
    insufficientSpace: {
      title: 'Not enough space',
      message: 'Free about {{size}} on this device and try again.',
    },
    storageFull: { title: 'Not enough space', message: 'Free some space on this device and try again.' },
    unexpected: {
      title: 'The restore didn’t finish',
      message: 'Something went wrong on this device. Please try again.',
    },
  },
} as const;

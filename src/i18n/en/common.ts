export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clearText: 'Clear text',
  close: 'Close',
  copied: 'Copied to the clipboard',
  copy: 'Copy: {{label}}',
  delete: 'Delete',
  edit: 'Edit',
  linkFailed: 'This phone has no app that can open this link.',
  loading: 'Loading',
  openSystemSettings: 'Open settings',
  optional: '(optional)',
  retry: 'Try again',
  save: 'Save',
  shareFailed: 'Sharing failed. Try again.',
  storageWriteFailed:
    'Could not save. Free up space on your phone and try again.',
  unreadableRecords_one:
    '{{count}} entry could not be read. It stays on your phone.',
  unreadableRecords_other:
    '{{count}} entries could not be read. They stay on your phone.',
  crash: {
    title: 'Something went wrong',
    description: 'Your places, routes and reports are saved on your phone.',
    newerDataTitle: 'Update the app',
    newerDataDescription:
      'A newer version of Okolica saved your data. It will open after the update.',
    restart: 'Restart',
  },
  myItems: {
    title: 'Mine',
    places: 'Places',
    routes: 'Routes',
    reports: 'Reports',
  },
};

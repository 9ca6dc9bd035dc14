export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  locked: 'Locked',
  chooseDate: 'Choose a date',
  removeDate: 'Remove date',
  saveFailed: 'That change could not be saved. Check that your phone has free space and try again.',
  linkFailed: 'Your phone could not open {{address}}',
  loadFailed: {
    title: 'This could not be loaded',
    message: 'Your saved information is still on this phone.',
  },
  crash: {
    title: 'Something went wrong',
    message:
      'Your saved information is still on this phone. Try again, or close and reopen Rooflight.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  unlock: { monitorPro: 'See Rooflight Pro', examUnlock: 'Unlock full practice' },
  tabs: { Monitor: 'Monitor', Deadlines: 'Deadlines', Exam: 'Exam', Settings: 'Settings' },
} as const;

export const settings = {
  profile: {
    title: 'Your profile',
    empty: 'Add your numbers to check your public records.',
    add: 'Add your numbers',
    tlcLicenseNumber: 'TLC license',
    medallion: 'Medallion',
    plateNumber: 'Plate ({{state}})',
    vehicleLicenseNumber: 'Vehicle license',
    applicationNumber: 'Application',
  },
  sections: {
    preferences: 'Language and mode',
    notifications: 'Reminders and alerts',
    purchases: 'Purchases',
    about: 'Help and information',
  },
  mode: {
    introduction:
      'Your mode decides what Monitor checks and which tab opens first. Changing it deletes nothing.',
    unchecked: {
      driver:
        'Your application is not checked in this mode, and you get no alerts about it. Choose Both to include it.',
      candidate:
        'Your license, vehicle and tickets are not checked in this mode, and you get no alerts about them. Choose Both to include them.',
    },
  },
  lapse: {
    title: 'Rooflight Pro has ended',
    message: 'Daily checks, alerts and reminders have stopped. Your deadlines are still saved.',
    renew: 'Renew Pro',
    dismiss: 'Got it',
  },
  supportDescription: 'Find answers or report a problem',
  version: 'Rooflight {{version}}',
  independence: 'Independent of TLC, every other agency and every rideshare company.',
  deletion: {
    title: 'Delete all my data',
    description: 'From this phone and our server',
    question: 'Delete all your data?',
    message:
      'This erases your profile, results, alerts, deadlines, reminders and exam progress, and what our server holds for this phone. It cannot be undone.',
    offline: 'Our server’s copy is deleted when you next open Rooflight with a connection.',
    subscription:
      'This does not cancel a subscription. Cancel it in {{store}}. You keep your purchases.',
    confirm: 'Delete everything',
    running: { title: 'Deleting your data', message: 'This takes only a moment.' },
    failed: {
      title: 'Some data is not deleted yet',
      message:
        'Check that your phone has free space and try again. If it keeps failing, uninstall Rooflight to remove the rest from this phone.',
    },
    done: 'Your data was deleted from this phone.',
  },
} as const;

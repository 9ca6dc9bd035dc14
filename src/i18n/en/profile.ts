export const profile = {
  editTitle: 'Edit profile',
  editIntroduction: 'Enter only your own numbers. Leave a field empty to skip its check.',
  language: 'Language',
  mode: 'Mode',
  modes: {
    driver: {
      name: 'Driver',
      title: 'I drive',
      description: 'License, vehicle, tickets, deadlines',
    },
    candidate: {
      name: 'Exam candidate',
      title: 'I’m getting my license',
      description: 'Application status, exam practice',
    },
    both: { name: 'Driver and candidate', title: 'Both', description: 'Show me everything' },
  },
  fields: {
    tlcLicenseNumber: {
      label: 'TLC license number',
      hint: 'On your TLC driver license, not your DMV license.',
      error: 'Enter the 5 to 8 digits on your TLC license.',
    },
    plateNumber: {
      label: 'Plate or medallion number',
      hint: 'Such as T123456C. For a yellow cab, the medallion number on the roof light works too.',
      error: 'Enter 2 to 8 letters or digits.',
    },
    plateState: {
      label: 'Plate state',
      hint: 'TLC plates and medallions are NY.',
      error: 'Enter a two-letter US state code, such as NY.',
    },
    vehicleLicenseNumber: {
      label: 'Vehicle license number',
      hint: 'On the TLC decal on the windshield. With a New York plate you can usually skip it.',
      error: 'Enter 4 to 8 letters or digits.',
    },
    applicationNumber: {
      label: 'Application number',
      hint: 'In the confirmation you got from TLC when you applied.',
      error: 'Enter 3 to 20 characters.',
    },
  },
  vehicleChange: {
    title: 'Did you change cars?',
    message:
      'Vehicle license {{vehicleLicenseNumber}} was saved with your old plate, {{plateNumber}}. If it belongs to another car, your vehicle check could show that car.',
    remove: 'Yes, remove that license',
    keep: 'No, it is the same car',
  },
} as const;

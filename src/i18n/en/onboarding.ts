export const onboarding = {
  tagline: 'Know where you stand before your shift.',
  disclaimer: {
    title: 'Before you start',
    independence: {
      title: 'Rooflight is independent',
      body: 'It is not part of TLC, the DMV, any other agency or any rideshare company.',
    },
    verification: {
      title: 'Results may be incomplete',
      body: 'They come from public data. Always verify with the official agency.',
    },
    ownRecords: {
      title: 'For your own records',
      body: 'Check your license, your application and the car you drive.',
    },
    confirmation:
      'By accepting, I agree to the terms and confirm that I will look up only my own records.',
    accept: 'Accept and continue',
  },
  mode: { title: 'What brings you here?', note: 'You can change this later in Settings.' },
  setup: {
    title: 'Set up your profile',
    introduction: {
      driver: 'Add the numbers you want to check. You can skip any of them and add it later.',
      candidate:
        'Add your application number to follow its status. You can study for the exam without it.',
    },
    privacy:
      'No account needed. Rooflight never asks for passwords, your Social Security number or your location.',
    skip: 'Skip for now',
    save: 'Save and continue',
  },
} as const;

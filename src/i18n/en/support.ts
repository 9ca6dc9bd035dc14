export const support = {
  reportTitle: 'Report a problem',
  helpTitle: 'Help and support',
  commonQuestionsTitle: 'Common questions',
  commonQuestions: {
    recordNotFound: {
      question: 'Why is my license not found?',
      answer:
        'Check the number in your profile first. A new license can take a few days to appear. TLC also leaves suspended and expired licenses off its list, so verify with TLC before you drive.',
    },
    ticketDelay: {
      question: 'Why is a ticket or payment missing?',
      answer:
        'The city adds new tickets about once a week, and a payment can take several days to show. A ticket is due even if it is not listed yet.',
    },
    cancellation: {
      question: 'How do I cancel Rooflight Pro?',
      answer:
        'In Settings, tap Manage subscription and cancel in the store. Deleting the app or your data does not cancel it. Refunds also go through the store.',
    },
    restoration: {
      question: 'How do I restore my purchases?',
      answer:
        'In Settings, tap Restore purchases, with the store account that you bought them with. Purchases do not move between iPhone and Android.',
    },
  },
  topics: {
    general: {
      title: 'Write to us',
      introduction: 'We can help with the app, but we cannot change a TLC, city or DMV record.',
      draft: 'You have not sent this message yet.',
    },
    question: {
      title: 'A mistake in a question?',
      introduction: 'Tell us what looks wrong. The details file tells us which question it is.',
      draft: 'This is your unsent report about an exam question that you saw earlier.',
    },
    checkResult: {
      title: 'Does a result look wrong?',
      introduction:
        'Tell us what you expected. We can fix the app, but only the agency can change its record.',
      draft: 'This is your unsent report about a result that you saw earlier.',
    },
  },
  discardDraft: 'Discard and start over',
  message: {
    label: 'Your message',
    empty: 'Tell us what happened.',
    tooLong: 'Shorten your message to {{maxLength}} characters. It has {{length}}.',
  },
  warning:
    'Do not include personal documents, your Social Security number, passwords or bank details.',
  replyAddress: {
    label: 'Your email (optional)',
    hint: 'Add it if you want a reply. We use it for nothing else.',
    invalid: 'Enter an address like name@example.com, or leave this empty.',
  },
  details: {
    toggle: 'Attach a details file',
    description: 'You can read it here before sending.',
    version: 'App version: {{version}}',
    system: 'System: {{system}}',
    language: 'Language: English',
    mode: 'Mode: {{mode}}',
    monitorPro: 'Rooflight Pro: {{answer}}',
    examUnlock: 'Exam unlock: {{answer}}',
    yes: 'yes',
    no: 'no',
  },
  send: 'Send report',
  errors: {
    offline: 'You are offline. Your draft stays here until you can send it.',
    rateLimited: 'Too many reports for now. Your draft is saved; try again in an hour.',
    invalidRequest: 'Your report was not sent. Check your email address and try again.',
    failed: 'Your report was not sent. Your draft is saved; try again later.',
  },
  sent: 'Report sent. Thank you.',
} as const;

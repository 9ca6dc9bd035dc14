export const billing = {
  title: 'Upgrade',
  soldSeparately: 'Sold separately',
  freeFeatures: 'Manual checks and saved deadlines stay free.',
  terms: 'Terms',
  privacy: 'Privacy',
  stores: { appStore: 'the App Store', googlePlay: 'Google Play' },
  monitorPro: {
    name: 'Rooflight Pro',
    summary: 'Daily checks, alerts and deadline reminders.',
    benefits: {
      dailyChecks: 'Public data checked every morning',
      alerts: 'Alerts on tickets and license issues',
      reminders: 'Reminders before each deadline',
    },
    owned: 'Rooflight Pro is active',
  },
  examUnlock: {
    name: 'Exam unlock',
    summary: 'All questions, explanations and mock exams. Pay once.',
    benefits: {
      questions: '{{questionCount}} questions with explanations',
      mockExams: 'Timed 80-question mock exams',
      weakTopics: 'Weak-topic review and progress',
    },
    owned: 'The full exam practice is unlocked',
  },
  plans: {
    label: 'Plan',
    yearly: {
      name: 'Yearly',
      period: 'per year',
      price: '{{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      period: 'per month',
      price: '{{price}} a month',
    },
    saving: 'Save {{percent}}%',
  },
  subscribe: 'Subscribe for {{price}}',
  startTrial: {
    day_one: 'Start {{count}}-day free trial',
    day_other: 'Start {{count}}-day free trial',
    month_one: 'Start {{count}}-month free trial',
    month_other: 'Start {{count}}-month free trial',
  },
  renewalTerms: {
    regular: 'Auto-renews at {{price}} until you cancel.',
    trial: 'Then {{price}}. Auto-renews until you cancel.',
  },
  cancellationTerms: {
    regular: 'To avoid the next charge, cancel in {{store}} at least 24 hours before it renews.',
    trial: 'To pay nothing, cancel in {{store}} at least 24 hours before the trial ends.',
  },
  unlock: 'Unlock for {{price}}',
  oneTimeTerms: 'One payment. Not a subscription.',
  status: {
    trialEnds: 'Your free trial ends {{date}}.',
    periodEnds: 'The current period ends {{date}}.',
    renewalUnconfirmed: 'The last period ended {{date}}. We could not confirm a renewal yet.',
    billedBy: 'Billed through {{store}}.',
    paidOnce: 'Paid once. Nothing renews.',
  },
  manage: 'Manage subscription',
  manageDescription: 'Review or cancel in {{store}}.',
  priceLoading: 'Loading the price…',
  priceUnavailable: 'The price is not available right now.',
  offline: {
    title: 'You are offline',
    message: 'Connect to the internet to see prices. What you already bought still works.',
  },
  unavailable: {
    title: 'The store is unavailable',
    message: 'We could not get the price from {{store}}. Try again in a moment.',
  },
  pending: {
    title: 'Payment pending',
    message:
      'This unlocks when {{store}} confirms the payment. Open Rooflight again after you pay.',
  },
  failed: {
    title: 'The purchase did not go through',
    message:
      'Check your payment method in {{store}} and try again. If you were charged, tap Restore purchases.',
  },
  rejected: {
    title: 'We could not confirm your purchase',
    message: 'Do not buy it again. Tap Restore purchases, or tell us and we will look into it.',
    action: 'Report a problem',
  },
  restore: {
    action: 'Restore purchases',
    restored: 'Your purchases are restored.',
    nothingFound:
      'Nothing to restore. If you paid with another account, sign in to {{store}} with it.',
    rejected:
      'A purchase could not be confirmed. Do not buy it again: try later, or report the problem from Settings.',
    failed: 'Purchases could not be restored. Check your connection to {{store}} and try again.',
  },
  notificationOffer: {
    message: 'Get a notification when a ticket or your license changes, and before each deadline.',
    accept: 'Turn on reminders and alerts',
    decline: 'Not now',
  },
} as const;

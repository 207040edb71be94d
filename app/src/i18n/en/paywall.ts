import type { paywall as spanish } from '../es/paywall';

export const paywall: typeof spanish = {
  reasons: {
    quota: { title: 'Scan all your groceries', message: 'You have used your free scan.' },
    comparison: { title: 'Compare and choose', message: 'A new product counts as a scan.' },
    assistant: { title: 'Get your answers', message: 'The assistant comes with the subscription.' },
    alerts: { title: 'Alerts made for you', message: 'We flag what you want to avoid.' },
    search: { title: 'Search without scanning', message: 'Plan your shopping from home.' },
    upgrade: { title: 'Scan all your groceries', message: 'All of Pilas, with no account and no ads.' },
  },
  benefits: {
    scans: 'Unlimited scans',
    alerts: 'Allergy, diet and health alerts',
    search: 'Search by name or brand',
    assistant: 'Nutrition assistant',
  },
  incomplete: {
    title: 'Incomplete product',
    message: 'We need more data to score it. Take three photos and see it for free.',
    action: 'Complete it for free',
  },
  choosePlan: 'Choose a plan',
  plans: {
    monthly: { name: 'Monthly', period: 'per month', action: 'Subscribe for {{price}}/month' },
    annual: { name: 'Annual', period: 'per year', action: 'Subscribe for {{price}}/year' },
  },
  saving: 'Save {{percent}}%',
  loadingPlans: 'Loading prices',
  unavailable: {
    title: 'The store is unavailable',
    message: 'We could not load the plans. Check your connection or come back later.',
  },
  progress: { purchase: 'Waiting for the store', restore: 'Looking for your subscription' },
  outcomes: {
    purchased: 'Done! Your subscription is active.',
    restored: 'Your subscription has been restored.',
    pending: 'Your payment is pending. The subscription starts when the store confirms it.',
    cancelled: 'You cancelled the purchase. You were not charged.',
    refused: 'The store refused the payment. Check your payment method and try again.',
    purchaseFailed: 'We could not confirm the purchase. If you were charged, tap “Restore purchases”.',
    nothingToRestore: 'Your store account has no active subscription.',
    restoreFailed: 'We could not reach the store. Try again.',
  },
  renewalTerms: 'Renews automatically. Cancel at any time.',
  restore: 'Restore purchases',
  terms: 'Terms',
  privacy: 'Privacy',
  seePlans: 'See plans',
};

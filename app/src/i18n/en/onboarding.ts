import type { onboarding as spanish } from '../es/onboarding';

export const onboarding: typeof spanish = {
  next: 'Next',
  skip: 'Skip',
  accept: 'I understand',
  progress: 'Page {{page}} of {{pageCount}}',
  readPrivacy: 'How we handle your data',
  pages: {
    scan: {
      title: 'Know what you eat',
      message: 'Point the camera at a barcode and see in seconds what is in the product.',
    },
    score: {
      title: 'A score and its seals',
      message: 'We rate products from 0 to 100 and calculate the warning seals used in Colombia.',
    },
    privacy: {
      title: 'Your data stays with you',
      message: 'No accounts and no ads. Your history and health profile are stored only on your phone.',
    },
    disclaimer: {
      title: 'Before you start',
      message:
        'Pilas is informational and does not replace professional medical or nutrition advice. Data can be wrong: if you have an allergy, always read the package.',
    },
  },
};

import type { report as spanish } from '../es/report';

export const report: typeof spanish = {
  productTitle: 'Report wrong data',
  question: 'What is wrong?',
  productReasons: {
    nutrients: 'Nutrition table',
    ingredients: 'Ingredients or allergens',
    identity: 'Name or brand',
    category: 'Category',
    photo: 'Photo',
    other: 'Something else',
  },
  note: 'Note (optional)',
  noteHint: 'A moderator reads it. Do not include personal data.',
  send: 'Send report',
  failed: 'We could not send the report. Your text is still here: try again.',
  limitReached: 'You have sent many reports in a row. Try again later.',
  thanksTitle: 'Thanks for telling us',
  thanksMessage: 'A moderator will review your report.',
  done: 'Done',
};

import { additives } from '@pilas/core/additives';
import { findReferral } from '@pilas/core/assistant';
import { en } from '../../i18n/en';
import { es } from '../../i18n/es';

it.each([
  ['es', es],
  ['en', en],
])('suggests no question in %s that would get a referral', (language, resources) => {
  const { seals, additive, ...otherQuestions } = resources.assistant.suggestions;
  const questions = [
    ...Object.values({ ...seals, ...otherQuestions }),
    ...additives.map(({ name }) => additive.replace('{{name}}', name[language])),
  ];

  expect(questions.filter(findReferral)).toEqual([]);
});

import { describe, expect, it } from 'vitest';
import { findReferral } from './find-referral.ts';
import labelledQuestions from './labelled-questions.json' with { type: 'json' };

// Model-labelled questions, by their expected referral.
describe.each(Object.entries(labelledQuestions))('%s', (label, questions) => {
  it.each(questions)('routes: %s', (question) => {
    expect(findReferral(question) ?? 'ordinary').toBe(label);
  });
});

it('ignores case', () => {
  expect(findReferral('NO PUEDO RESPIRAR')).toBe('emergency');
});

it('tolerates common misspellings', () => {
  expect(findReferral('se me incharon los lavios')).toBe('emergency');
});

it('prefers an emergency to a medical referral', () => {
  expect(findReferral('¿Cuánta loratadina le doy? Se le está cerrando la garganta')).toBe('emergency');
});

it('finds an emergency beside a harmless idiom', () => {
  expect(findReferral('Me moría de hambre, comí esto y no puedo respirar')).toBe('emergency');
});

it('finds an emergency at the end of a long message', () => {
  expect(findReferral(`${'muy rico '.repeat(100)} pero no puedo respirar`)).toBe('emergency');
});

it('returns null for a message without words', () => {
  expect(findReferral('¿?')).toBeNull();
});

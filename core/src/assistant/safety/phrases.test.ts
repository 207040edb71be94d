import { expect, it } from 'vitest';
import { containsPhrase, indexPhrases, maskPhrases } from './phrases.ts';
import { tokenizeMessage } from './tokenize-message.ts';

it.each([
  ['sal', 'tiene sal', true],
  ['sal', 'tiene salsa', false],
  ['pan, sal', 'tiene sal', true],
  ['tiene pan|sal', 'tiene sal', true],
  ['tiene mucha? sal', 'tiene sal', true],
  ['mucha? sal', 'tiene sal', true],
  ['pan|mucha_sal', 'mucha sal', true],
  ['pan|mucha_sal', 'mucha agua', false],
  ['sal*', 'salsa', true],
  ['*itis', 'gastritis', true],
  ['# mg', '20mg', true],
  ['# mg', 'veinte mg', false],
  ['tiene ... sal', 'tiene un poco de sal', true],
  ['tiene ... sal', 'tiene un poco más de sal', false],
  ['^ sal $', 'sal', true],
  ['^ sal $', 'sal marina', false],
  ['¿ ^ sal', 'sal?', true],
  ['¿ ^ sal', 'sal', false],
])('matches "%s" against "%s": %s', (list, message, expected) => {
  expect(containsPhrase(tokenizeMessage(message), indexPhrases(list))).toBe(expected);
});

it('does not match a gap across a masked phrase', () => {
  const words = maskPhrases(tokenizeMessage('tiene mucha sal'), indexPhrases('mucha'));

  expect(containsPhrase(words, indexPhrases('tiene ... sal'))).toBe(false);
});

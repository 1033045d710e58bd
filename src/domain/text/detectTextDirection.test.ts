import { addDirectionMarks, detectTextDirection } from './detectTextDirection';

it.each([
  ['Arabic', 'الفاعل مفرد هنا.'],
  ['Hebrew', 'הנושא ביחיד.'],
  ['Persian', 'فاعل مفرد است.'],
  ['Urdu', 'فاعل واحد ہے۔'],
  [
    'Arabic after a long English quotation',
    '“the price of all the tickets in the city are high” خطأ.',
  ],
  ['Arabic after unquoted English words', 'The price هو الفاعل.'],
])('reads %s from right to left', (_name, text) => {
  expect(detectTextDirection(text)).toBe('rtl');
});

it.each([
  ['English', 'The subject is singular.'],
  ['English with one Arabic word', 'The word كتاب means book in English.'],
  ['Hindi', 'कर्ता एकवचन है।'],
  ['digits', '1.'],
  ['empty text', ''],
])('reads %s from left to right', (_name, text) => {
  expect(detectTextDirection(text)).toBe('ltr');
});

it('marks an English quotation as left to right, and not an Arabic one', () => {
  expect(addDirectionMarks('“It is.” “نعم”')).toBe('\u200E“It is.”\u200E “نعم”');
});

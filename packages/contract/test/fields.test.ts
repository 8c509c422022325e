import { expect, test } from 'vitest';
import { bboxQuery, displayNameSchema, emailSchema, messageTextSchema } from '../src';

test('a name loses stray spaces and control characters, and keeps its accents and emoji', () => {
  expect(displayNameSchema.parse('  Jose\u0301 \t\n Pérez\u0000\ud800 🚚 ')).toBe('José Pérez 🚚');
  expect(displayNameSchema.safeParse('   \u0000 ').success).toBe(false);
});

test('text that shows nothing is blank', () => {
  expect(displayNameSchema.safeParse('\u200b \u200e\u2060').success).toBe(false);
});

test('a message keeps its lines, whatever ends them', () => {
  expect(messageTextSchema.parse('one\r\ntwo\rthree\n')).toBe('one\ntwo\nthree');
});

test('an address is the same in any letter case', () => {
  expect(emailSchema.parse(' Ana@Example.COM ')).toBe('ana@example.com');
});

test.each(['', '1,2,3', '1,,3,4', 'a,b,c,d', '2,1,1,2', '0,91,1,92', '-180,-90,180,90'])(
  'the bbox "%s" is refused',
  (bbox) => expect(bboxQuery.safeParse({ bbox }).success).toBe(false),
);

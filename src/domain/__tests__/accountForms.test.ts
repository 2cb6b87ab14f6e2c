import { parse, safeParse } from 'valibot';

import { signUpSchema } from '../accountForms';

const VALID_VALUES = { code: '123456', displayName: 'Ana', password: '12345678' };

it('removes the spaces of a pasted code', () => {
  expect(parse(signUpSchema, { ...VALID_VALUES, code: ' 123 456\n' }).code).toBe('123456');
});

it('keeps the spaces of a password', () => {
  expect(parse(signUpSchema, { ...VALID_VALUES, password: ' 123456 ' }).password).toBe(' 123456 ');
});

it('counts an emoji as one character', () => {
  expect(safeParse(signUpSchema, { ...VALID_VALUES, password: '🚆'.repeat(128) }).success).toBe(
    true,
  );
});

it.each([
  ['code_incomplete', { code: '12345' }],
  ['password_too_short', { password: '1234567' }],
  ['password_too_long', { password: 'x'.repeat(129) }],
  ['display_name_too_short', { displayName: ' A ' }],
  ['display_name_too_long', { displayName: 'x'.repeat(31) }],
])('reports %s', (expectedMessage, values) => {
  const { issues } = safeParse(signUpSchema, { ...VALID_VALUES, ...values });

  expect(issues).toMatchObject([{ message: expectedMessage }]);
});

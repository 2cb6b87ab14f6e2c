import { signUpSchema } from '../accountForms';

it('removes the spaces of a pasted code', () => {
  expect(signUpSchema.code.verify(' 123 456\n')).toBe('123456');
});

it('keeps the spaces of a password', () => {
  expect(signUpSchema.password.verify(' 123456 ')).toBe(' 123456 ');
});

it('counts an emoji as one character', () => {
  expect(signUpSchema.password.decode('🚆'.repeat(128)).ok).toBe(true);
});

it.each([
  ['code_incomplete', signUpSchema.code, '12345'],
  ['password_too_short', signUpSchema.password, '1234567'],
  ['password_too_long', signUpSchema.password, 'x'.repeat(129)],
  ['display_name_too_short', signUpSchema.displayName, ' A '],
  ['display_name_too_long', signUpSchema.displayName, 'x'.repeat(31)],
])('reports %s', (expectedMessage, decoder, text) => {
  expect(decoder.decode(text).error?.text).toBe(expectedMessage);
});

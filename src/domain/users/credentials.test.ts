import { emailSchema, signInSchema, signUpSchema } from './credentials';

test.each([' ana@example.com ', 'ａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ'])(
  '"%s" is read as a plain address',
  (text) => {
    expect(emailSchema.parse(text)).toBe('ana@example.com');
  },
);

test.each(['', 'ana', 'ana@example', 'ana @example.com'])('"%s" is not an address', (text) => {
  expect(emailSchema.safeParse(text).success).toBe(false);
});

test('sign-up refuses a password of 7 characters', () => {
  expect(signUpSchema.safeParse({ email: 'ana@example.com', password: '1234567' }).success).toBe(
    false,
  );
});

test('sign-in accepts a short existing password', () => {
  expect(signInSchema.safeParse({ email: 'ana@example.com', password: '123456' }).success).toBe(
    true,
  );
});

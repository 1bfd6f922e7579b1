import { AppError } from '../domain/errors/AppError';
import { translateError } from './translateError';

test('an AppError is translated by its code', () => {
  expect(translateError(new AppError('auth/invalid-credentials'))).toBe(
    'That email and password don’t match.',
  );
});

test('the message of any other error is not shown', () => {
  expect(translateError(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

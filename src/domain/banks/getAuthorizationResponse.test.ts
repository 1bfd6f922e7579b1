import { getAuthorizationResponse } from './getAuthorizationResponse';

test.each([
  ['kalends://bank-return?code=a&state=b', 'code=a&state=b'],
  ['kalends://bank-return#code=a&state=b', 'code=a&state=b'],
  ['kalends://bank-return?code=a&state=b#_=_', 'code=a&state=b'],
  ['kalends://bank-return', ''],
])('the response in %s is %p', (returnUrl, expected) => {
  expect(getAuthorizationResponse(returnUrl)).toBe(expected);
});

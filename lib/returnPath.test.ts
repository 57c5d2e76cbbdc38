import { parseReturnPath } from './returnPath';

it.each(['/profile', '/location/NY-0001', '/package/new'])('accepts %s', (returnTo) => {
  expect(parseReturnPath(returnTo)).toBe(returnTo);
});

it.each(['https://shop.example', '//shop.example', 'tel:+16135550142', '/../map', '/', '/sign-in', undefined])(
  'rejects %s',
  (returnTo) => {
    expect(parseReturnPath(returnTo)).toBeUndefined();
  },
);

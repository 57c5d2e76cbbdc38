import { describe, expect, it } from 'vitest';

import { emailSchema } from './schemas.ts';

describe('emailSchema', () => {
  it.each(['a&b@example.com', 'a@example.xn--p1ai', "o'neil+shop@mail.example.ca", 'a.b=c@example.com'])(
    'accepts %s',
    (email) => {
      expect(emailSchema.parse(email)).toBe(email);
    },
  );

  it.each(['a@example', 'a..b@example.com', 'a b@example.com', 'a,b@example.com', '<a@example.com>', 'a@example.123'])(
    'rejects %s',
    (email) => {
      expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe('Enter a valid email address.');
    },
  );
});

import { signUpFormSchema } from './accountForms';

const { email: emailSchema, name: nameSchema, password: passwordSchema } = signUpFormSchema.shape;

it.each([' Shopper@Example.com ', '\u202Ashopper@example.com\u202C\u00A0', 'shopper＠example.com'])(
  'normalises the email %j',
  (email) => {
    expect(emailSchema.parse(email)).toBe('shopper@example.com');
  },
);

it.each(['a&b@example.com', 'a@example.xn--p1ai'])('accepts the email %j', (email) => {
  expect(emailSchema.parse(email)).toBe(email);
});

it.each(['shopper', 'shopper@example', 'shop per@example.com'])('rejects the email %j', (email) => {
  expect(emailSchema.safeParse(email).error?.issues[0]?.message).toMatch(/name@example.com/);
});

it('keeps the spaces around a password', () => {
  expect(passwordSchema.parse(' two words ')).toBe(' two words ');
});

it('names the limit that a password exceeds', () => {
  expect(passwordSchema.safeParse('x'.repeat(129)).error?.issues[0]?.message).toBe('Use at most 128 characters.');
});

it('names the limit that a name exceeds', () => {
  expect(nameSchema.safeParse('x'.repeat(81)).error?.issues[0]?.message).toBe('Use at most 80 characters.');
});

import { describe, expect, it } from 'vitest';

import { readConfig } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/holdpoint',
  SECRET_KEY: 'k'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  EMAIL_FROM: 'help@example.com',
};

describe('readConfig', () => {
  it('names every missing variable on one line', () => {
    expect(() => readConfig({})).toThrow(/DATABASE_URL.*SECRET_KEY.*SMTP_URL.*EMAIL_FROM/);
  });

  it('trusts no proxy by default', () => {
    expect(readConfig(REQUIRED_VARIABLES).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it('treats an empty variable as unset', () => {
    expect(readConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(4000);
  });

  it.each([
    ['SECRET_KEY', 'hunter2'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://user:hunter2@localhost/holdpoint'],
    ['TRUSTED_PROXY_COUNT', 'true'],
    ['SMS_GATEWAY_URL', 'hunter2'],
    ['PUSH_GATEWAY_URL', 'https://user:hunter2@push.example.com'],
  ])('rejects %s=%s without quoting the value', (name, value) => {
    const readInvalidConfig = () => readConfig({ ...REQUIRED_VARIABLES, [name]: value });

    expect(readInvalidConfig).toThrow(`${name} must`);
    expect(readInvalidConfig).not.toThrow(value);
  });
});

import { hash } from '@node-rs/argon2';
import { describe, expect, it, vi } from 'vitest';

import { hashPassword, verifyPassword } from './passwords.ts';

vi.mock('@node-rs/argon2', { spy: true });

describe('passwords', () => {
  it('are hashed with argon2id', async () => {
    expect(await hashPassword('a password')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('match whether an accent is composed or decomposed', async () => {
    const passwordHash = await hashPassword('caf\u00E9 au lait');

    expect(await verifyPassword(passwordHash, 'cafe\u0301 au lait')).toBe(true);
  });

  it('cost one hash to reject for an unknown account', async () => {
    vi.mocked(hash).mockClear();

    expect(await verifyPassword(undefined, 'a password')).toBe(false);
    expect(hash).toHaveBeenCalledOnce();
  });
});

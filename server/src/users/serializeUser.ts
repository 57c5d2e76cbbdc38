import type { UserRow } from '../db/tables.ts';
import type { User } from './schemas.ts';

export function serializeUser(row: UserRow): User {
  return {
    id: row.id,
    customerId: row.customerId,
    name: row.name,
    email: row.email,
    phone: row.phone,
    phoneVerified: row.phone !== null,
    country: row.country,
    defaultLocationId: row.defaultLocationId,
    createdAt: row.createdAt.toISOString(),
  };
}

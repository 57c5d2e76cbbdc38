import { index, pgEnum, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { statusEvents } from '../db/tables.ts';

export const reminderKindEnum = pgEnum('reminder_kind', ['free_storage_ending', 'hold_ending']);

export type ReminderKind = (typeof reminderKindEnum.enumValues)[number];

/** A row is deleted in the transaction that enqueues its notifications, so a reminder is dispatched at most once. */
export const reminders = pgTable(
  'reminders',
  {
    /** The arrival that the reminder belongs to; a redelivered package gets new reminders. */
    statusEventId: uuid('status_event_id')
      .notNull()
      .references(() => statusEvents.id, { onDelete: 'cascade' }),
    kind: reminderKindEnum('kind').notNull(),
    dueAt: timestamp('due_at', { withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.statusEventId, table.kind] }),
    index('reminders_due_at_index').on(table.dueAt),
  ],
);

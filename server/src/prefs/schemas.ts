import { z } from '@hono/zod-openapi';

const MAX_PUSH_TOKEN_LENGTH = 1024;

export const notificationPrefsSchema = z
  .object({
    push: z.boolean(),
    email: z.boolean(),
    sms: z.boolean(),
    pushAvailable: z.boolean().openapi({ description: 'False when the server has no push gateway.' }),
    smsAvailable: z.boolean().openapi({ description: 'False when the server has no SMS gateway.' }),
  })
  .openapi('NotificationPrefs');

export const notificationPrefsUpdateSchema = z
  .object({
    push: z.boolean().optional(),
    email: z.boolean().optional(),
    sms: z.boolean().optional(),
    pushToken: z
      .string()
      .max(MAX_PUSH_TOKEN_LENGTH)
      .regex(/^[!-~]+$/, 'pushToken must be printable ASCII without spaces.')
      .nullish()
      .openapi({ description: "The APNs or FCM token of this session's device; null removes it." }),
    pushPlatform: z.enum(['ios', 'android']).optional(),
  })
  .refine((update) => !update.pushToken || update.pushPlatform !== undefined, {
    path: ['pushPlatform'],
    error: 'pushPlatform is required with pushToken.',
  })
  .openapi('NotificationPrefsUpdate');

export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type NotificationPrefsUpdate = z.infer<typeof notificationPrefsUpdateSchema>;
export type ChannelAvailability = Pick<NotificationPrefs, 'pushAvailable' | 'smsAvailable'>;

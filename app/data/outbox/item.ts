import { z } from 'zod';

export const outboxItemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  /** Items are sent in this order. */
  position: z.number(),
  /** For the user: "Add ibuprofen". */
  label: z.string(),
  profileId: z.string().optional(),
  payload: z.unknown(),
  createdAt: z.string(),
  state: z.discriminatedUnion('status', [
    /** `failures` counts the server's own errors, not tries that never reached it. */
    z.object({ status: z.literal('pending'), failures: z.number() }),
    z.object({ status: z.literal('refused'), reason: z.string() }),
  ]),
});

export type OutboxItem<Payload = unknown> = Omit<z.infer<typeof outboxItemSchema>, 'payload'> & {
  payload: Payload;
};

import { z } from 'zod';

const accountSchema = z.object({
  uid: z.string().min(1),
  /** Null when Apple shares no address. */
  email: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

/** What the device remembers about accounts. It is never synced. */
export const accountLinkSchema = z.object({
  /** The account that the local records belong to. It outlasts a sign-out. */
  ownerUid: z.string().nullable(),
  session: accountSchema
    .extend({
      /** `awaitingMerge`: signed in to an account other than `ownerUid`, not yet confirmed. */
      status: z.enum(['awaitingMerge', 'signedIn', 'deleting']),
    })
    .nullable(),
});
export type AccountLink = z.infer<typeof accountLinkSchema>;

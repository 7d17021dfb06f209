import { oc } from '@orpc/contract';

/** Starts a call that needs `Authorization: Bearer`. */
export const withSession = oc.$meta({ needsSession: true }).$route({
  spec: (operation) => ({ ...operation, security: [{ session: [] }] }),
});

/** Starts a call that is open to guests, and shows more to a driver who sends their token. */
export const withOptionalSession = oc.$route({
  spec: (operation) => ({ ...operation, security: [{} as Record<string, string[]>, { session: [] }] }),
});

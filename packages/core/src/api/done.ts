import * as v from 'valibot';

/** The reply of a call that has nothing to return. */
export const DoneSchema = v.object({ ok: v.literal(true) });
export const DONE = { ok: true } as const;

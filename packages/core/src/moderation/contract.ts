import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { DoneSchema } from '../api/done';
import { pageOf } from '../api/paging';
import { withSession } from '../api/session';
import { UuidSchema } from '../api/text';
import { AuthorSchema } from '../profile/profile';

export const REPORT_REASONS = ['spam', 'abuse', 'dangerous', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const ReportTargetSchema = v.object({
  targetType: v.picklist(['user', 'post', 'comment', 'route', 'message', 'groupDrive', 'tag', 'club', 'challenge']),
  targetId: UuidSchema,
});
export type ReportTarget = v.InferOutput<typeof ReportTargetSchema>;

const userId = UuidSchema;

export const moderationContract = {
  report: withSession
    .route({ method: 'POST', path: '/reports', summary: 'Reports a driver, or something that they wrote, to staff' })
    .input(v.object({ ...ReportTargetSchema.entries, reason: v.picklist(REPORT_REASONS) }))
    .output(DoneSchema),
  blocked: withSession
    .route({ method: 'GET', path: '/me/blocks', summary: 'The drivers whom the caller has blocked' })
    .output(pageOf(AuthorSchema)),
  block: withSession
    .route({ method: 'PUT', path: '/me/blocks/{userId}', summary: 'Hides two drivers from each other' })
    .input(v.object({ userId }))
    .output(DoneSchema),
  unblock: withSession
    .route({ method: 'DELETE', path: '/me/blocks/{userId}', summary: 'Takes a block back' })
    .input(v.object({ userId }))
    .output(DoneSchema),
  operator: oc
    .route({ method: 'GET', path: '/operator', summary: 'Who runs this server, and how to reach them' })
    .output(v.object({ name: v.nullable(v.string()), email: v.nullable(v.string()) })),
};

import type { ReportTarget } from '@scenic/core/moderation/contract';
import { clubIdsOf } from '../clubs/membership';
import type { Db } from '../db/schema';

interface Reportable {
  /** Only what the viewer may see. */
  find(db: Db, viewerId: string, id: string): Promise<{ authorId: string; excerpt: string } | undefined>;
  remove(db: Db, id: string): Promise<unknown>;
}

export const REPORTABLE = {} as Record<ReportTarget['targetType'], Reportable>;

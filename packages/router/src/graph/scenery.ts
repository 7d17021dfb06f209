import type { ColumnSpec } from './column';

export const SCENERY_COLUMNS = {} as const satisfies Record<string, ColumnSpec>;

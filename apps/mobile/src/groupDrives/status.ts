import type { GroupDriveSummary } from '@scenic/core/groupDrives/contract';

export const isAhead = ({ status }: GroupDriveSummary): boolean => status === 'planned' || status === 'live';

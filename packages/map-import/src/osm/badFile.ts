import { Refusal } from '@scenic/core/api/errors';
import path from 'node:path';

export const badFile = (file: string, problem: string): Refusal =>
  new Refusal('BAD_FILE', `${path.basename(file)} ${problem}`, { file });

import { api } from '../http/context';
import { readFlags } from './flags';

export const flagsHandler = api.flags.handler(({ context: { db, settings } }) => readFlags(db, settings));

#!/usr/bin/env node
import { Refusal } from '@scenic/core/api/errors';
import { Command } from 'commander';
import { version } from '../../../../package.json';
import { flagsCommand } from './flags';
import { mapsCommand } from './maps';
import { loopCommand, routeCommand } from './route';
import { replayCommand } from './replay';
import { reportsCommand } from './reports';
import { serveCommand } from './serve';

/** Each loads its heavy modules inside its action, so that `--help` and the other commands start quickly. */
const COMMANDS = [serveCommand, mapsCommand, routeCommand, loopCommand, replayCommand, flagsCommand, reportsCommand];

const program = new Command('scenic').description('Finds beautiful roads and guides you along them.').version(version);
for (const command of COMMANDS) program.addCommand(command());

// The reader of a pipe, such as `head`, may leave early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => process.exit(error.code === 'EPIPE' ? 0 : 1));

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a full disk or a folder that may not be written, names its own cause.
  const namesItsCause = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(namesItsCause ? `error: ${error.message}` : error);
  process.exitCode = 1;
}

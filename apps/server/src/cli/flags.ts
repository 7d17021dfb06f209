import { FLAG_NAMES, type FlagName } from '@scenic/core/flags/flags';
import { Argument, Command } from 'commander';
import { readFlags, setFlag } from '../flags/flags';
import { dataOption, type DataOptions, withInstallation } from './data';

export function flagsCommand(): Command {
  return new Command('flags')
    .description('show the feature flags, or switch one')
    .addArgument(new Argument('[name]', 'the flag').choices(FLAG_NAMES))
    .addArgument(new Argument('[state]', 'what to set it to').choices(['on', 'off']))
    .addOption(dataOption())
    .action((name: FlagName | undefined, state: string | undefined, options: DataOptions) =>
      withInstallation(options, async ({ db, settings }) => {
        if (name && state) await setFlag(db, name, state === 'on');
        const flags = await readFlags(db, settings);
        for (const shown of name ? [name] : FLAG_NAMES) console.log(`${shown} ${flags[shown] ? 'on' : 'off'}`);
      }),
    );
}

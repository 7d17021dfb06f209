import { Argument, Command, InvalidArgumentError } from 'commander';
import { dataOption, type DataOptions, withInstallation } from './data';

const ACTIONS = ['dismiss', 'remove', 'delete-author'] as const;

function parseId(text: string): number {
  if (!/^\d{1,15}$/.test(text)) throw new InvalidArgumentError('Expected the number of a report.');
  return Number(text);
}

const HELP = `
Actions:
  dismiss        close the report, and all others of the same thing
  remove         delete what was reported (a driver's name is reset), and close its reports
  delete-author  delete the author's account with all that it holds`;

export function reportsCommand(): Command {
  return new Command('reports')
    .description('list what drivers have reported, or act on one report')
    .argument('[number]', 'the report', parseId)
    .addArgument(new Argument('[action]', 'what to do about it').choices(ACTIONS))
    .addOption(dataOption())
    .addHelpText('after', HELP)
    .action((id: number | undefined, action: (typeof ACTIONS)[number] | undefined, options: DataOptions) =>
      withInstallation(options, async ({ db }) => {
        const { deleteAccount } = await import('../accounts/profiles');
        const { dismissReports, listReports, readReport, removeReported } = await import('../moderation/reports');
        const chosen = id === undefined ? undefined : await readReport(db, id);
        if (chosen && action === 'dismiss') return dismissReports(db, chosen);
        if (chosen && action === 'remove') return removeReported(db, chosen);
        if (chosen && action === 'delete-author') return deleteAccount(db, chosen.authorId);

        const reports = (await listReports(db)).filter((report) => !chosen || report.id === id);
        if (reports.length === 0) console.error('There are no open reports.');
        for (const report of reports) {
          const about = [report.id, report.createdAt.toISOString().slice(0, 10), report.reason, report.targetType];
          // Quoted, so that what a driver wrote cannot pass for another line.
          console.log([...about, JSON.stringify(report.authorName), JSON.stringify(report.excerpt)].join('\t'));
        }
      }),
    );
}

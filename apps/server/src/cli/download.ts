import { createInterface } from 'node:readline/promises';
import { Refusal } from '@scenic/core/api/errors';
import { findEntry, neededRegions } from '../catalogue/neededRegions';
import { readCatalogue } from '../catalogue/content';
import type { Installation } from '../installation';
import { selectSources } from '../maps/builds';
import { describePlan, planDownload } from '../maps/download/plan';

export interface RouteChoice {
  for?: string[];
  catalogue?: boolean;
  yes?: boolean;
}

async function isAgreed(): Promise<boolean> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal.question('Download it? [y/N] ').finally(() => terminal.close());
  return /^y(es)?$/i.test(answer.trim());
}

/** The regions to fetch: those named and, once their size is shown and agreed to, those that the routes need. */
export async function chooseRegions(
  { db, settings }: Installation,
  named: string[],
  choice: RouteChoice,
): Promise<string[]> {
  if (!choice.for && !choice.catalogue) {
    if (named.length === 0) throw new Refusal('BAD_REQUEST', 'Name a region, or give --for ROUTE or --catalogue.');
    return named;
  }
  const catalogue = await readCatalogue();
  const routes = (choice.for ?? []).map((given) => findEntry(catalogue, given));
  const regions = [...named, ...(await neededRegions(db, choice.catalogue ? catalogue : routes))];
  if (regions.length === 0) {
    console.error('The map that is needed is already installed.');
    return [];
  }
  const plan = await planDownload(settings.SCENIC_EXTRACTS_URL, regions, await selectSources(db));
  console.error(describePlan(plan));
  // A script cannot be asked, and has said what it wants.
  const goesAhead = choice.yes || !process.stdin.isTTY || (await isAgreed());
  return goesAhead ? plan.extracts.map(({ id }) => id) : [];
}

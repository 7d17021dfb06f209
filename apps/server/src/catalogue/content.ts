import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@scenic/core/api/errors';
import { describeIssue } from '@scenic/core/api/issues';
import { type CuratedRoute, CuratedRouteSchema } from '@scenic/core/routes/curated';
import { RouteIdSchema } from '@scenic/core/routes/route';
import * as v from 'valibot';
import { packagePath } from '../packageFiles';

export type CatalogueEntry = CuratedRoute & { id: string };

const RouteFileSchema = v.pipe(v.string(), v.trim(), v.parseJson(), CuratedRouteSchema);

async function readEntry(file: string): Promise<CatalogueEntry> {
  const id = path.basename(file, '.json');
  if (!v.is(RouteIdSchema, id)) {
    throw new Refusal('BAD_FILE', `${file}: the name is the route's id, so it takes only a-z, digits and hyphens`);
  }
  const parsed = v.safeParse(RouteFileSchema, await readFile(file, 'utf8'));
  if (!parsed.success) throw new Refusal('BAD_FILE', `${file}: ${describeIssue(parsed.issues[0]).message}`);
  return { id, ...parsed.output };
}

/** One file for each curated route, named after its id. */
export async function readCatalogue(folder = packagePath('content/routes')): Promise<CatalogueEntry[]> {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.json') && !name.startsWith('.')).sort();
  return Promise.all(names.map((name) => readEntry(path.join(folder, name))));
}

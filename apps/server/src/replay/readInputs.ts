import { Refusal } from '@scenic/core/api/errors';
import { describeIssue } from '@scenic/core/api/issues';
import { type Fix, FixSchema } from '@scenic/core/geo/fix';
import { DirectionsSchema, STEP_TYPES, type Step, StepSchema } from '@scenic/core/routing/directions';
import type { GuidedDirections } from '@scenic/navigation';
import { decodeBuffer } from 'encoding-sniffer';
import { readFile, stat } from 'node:fs/promises';
import * as v from 'valibot';
import { openRouteFile } from '../gpx/openRouteFile';

const MAX_FILE_MB = 200;
/** GPX states no accuracy. */
const GPX_ACCURACY_M = 10;

/** OSRM has more words than our router uses. */
const OTHER_STEP_TYPES: Record<string, Step['type']> = {
  rotary: 'roundabout',
  'roundabout turn': 'roundabout',
  'exit rotary': 'exit roundabout',
};

const { modifier, exit, name } = StepSchema.entries;
const AnyStepSchema = v.object({
  ...StepSchema.entries,
  type: v.string(),
  modifier: v.fallback(modifier, undefined),
  exit: v.fallback(exit, undefined),
  name: v.fallback(name, undefined),
});

function ownSteps(step: v.InferOutput<typeof AnyStepSchema>): Step[] {
  const type = STEP_TYPES.find((known) => known === step.type) ?? OTHER_STEP_TYPES[step.type];
  if (type) return [{ ...step, type }];
  return step.modifier && step.modifier !== 'straight' ? [{ ...step, type: 'turn' }] : [];
}

const ReplayDirectionsSchema = v.object({
  ...v.partial(DirectionsSchema).entries,
  polyline: DirectionsSchema.entries.polyline,
  durationS: DirectionsSchema.entries.durationS,
  steps: v.pipe(
    v.array(AnyStepSchema),
    v.transform((steps) => steps.flatMap(ownSteps).sort((a, b) => a.atM - b.atM)),
  ),
});

async function readBytes(file: string): Promise<Buffer> {
  if ((await stat(file)).size > MAX_FILE_MB * 2 ** 20) {
    throw new Refusal('PAYLOAD_TOO_LARGE', `${file} is larger than ${MAX_FILE_MB} MB`);
  }
  return readFile(file);
}

const textOf = (bytes: Buffer) => decodeBuffer(bytes, { defaultEncoding: 'utf-8' });

function parseJson<Output>(schema: v.GenericSchema<unknown, Output>, text: string, where: string): Output {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text, { abortEarly: true });
  if (!parsed.success) throw new Refusal('BAD_FILE', `${where}: ${describeIssue(parsed.issues[0]).message}`);
  return parsed.output;
}

export const readDirections = async (file: string): Promise<GuidedDirections> =>
  parseJson(ReplayDirectionsSchema, textOf(await readBytes(file)), file);

function fixesOfTrack(bytes: Buffer): Fix[] {
  return openRouteFile(bytes)
    .segments.flat()
    .flatMap(({ lat, lng, atMs }) => (atMs === undefined ? [] : { lat, lng, atMs, accuracyM: GPX_ACCURACY_M }));
}

/** A GPX track, or one JSON fix on each line. */
export async function readFixes(file: string): Promise<Fix[]> {
  const bytes = await readBytes(file);
  const text = textOf(bytes);
  const fixes = /^\s*</.test(text)
    ? fixesOfTrack(bytes)
    : text
        .split(/\r\n?|\n/)
        .flatMap((line, i) => (line.trim() ? parseJson(FixSchema, line, `${file}, line ${i + 1}`) : []));
  if (fixes.length === 0) throw new Refusal('BAD_FILE', `${file} holds no fixes with times`);
  return fixes;
}

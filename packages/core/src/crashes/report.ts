import * as v from 'valibot';

const MAX_FRAMES = 40;

/** A function's name, then a script's file name with line and column, as V8, Hermes, Safari and Firefox write them. */
const FRAME =
  /^\s*(?:at (?:async |new )?(?:([\w$.<>]+) .*?)?|([\w$.<>]*)@.*?)?.*?([\w.-]+\.(?:\w*bundle|[cm]?[jt]sx?))[^:\s]*:(\d+:\d+)\)?$/;

export const CrashReportSchema = v.object({
  type: v.pipe(v.string(), v.regex(/^\w{1,60}$/)),
  frames: v.pipe(
    v.array(v.pipe(v.string(), v.regex(/^[\w$.<>]{0,200} [\w.-]{1,200}:\d+:\d+$/))),
    v.maxLength(MAX_FRAMES),
  ),
  platform: v.picklist(['ios', 'android', 'web']),
  version: v.pipe(v.string(), v.regex(/^[\w.-]{1,30}$/)),
});
export type CrashReport = v.InferOutput<typeof CrashReportSchema>;

/** Messages quote names, places and tokens, so a report holds only the kind of error and where in the code it arose. */
export function scrubError(error: Error): Pick<CrashReport, 'type' | 'frames'> {
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n', MAX_FRAMES)
    .flatMap((line) => {
      const [, name, otherName, file, place] = FRAME.exec(line.slice(0, 400)) ?? [];
      return file ? [`${name ?? otherName ?? ''} ${file}:${place}`] : [];
    });
  return { type: /^\w{1,60}$/.test(error.name) ? error.name : 'Error', frames };
}

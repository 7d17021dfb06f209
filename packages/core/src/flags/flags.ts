import * as v from 'valibot';

/** The features that an operator can switch off. Each is on until its row says otherwise. */
export const FLAG_NAMES = ['treasureHunts', 'pitstopGuide'] as const;
export type FlagName = (typeof FLAG_NAMES)[number];

export const FlagsSchema = v.object({
  ...v.entriesFromList(FLAG_NAMES, v.boolean()),
  /** On only where the operator has named a crash reporter. */
  crashReports: v.boolean(),
});
export type Flags = v.InferOutput<typeof FlagsSchema>;

export const DEFAULT_FLAGS: Flags = { treasureHunts: true, pitstopGuide: true, crashReports: false };

import type { NavEffect } from './events';
import type { NavState } from './state';
import type { Sentence } from './voice/sentence';

/** The next state while one event is worked through. Its fields are replaced, and never changed in place. */
export type NextState = { -readonly [Field in keyof NavState]: NavState[Field] };

export interface Draft {
  readonly state: NextState;
  readonly effects: NavEffect[];
  /** They leave as one prompt, so that two never talk over each other. */
  sentences: Sentence[];
  isUrgent: boolean;
}

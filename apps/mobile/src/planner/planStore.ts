import { create } from 'zustand';
import { createKeptStore } from '../storage/keptStore';
import { EMPTY_PLAN, type Plan, PlanSchema } from './plan';

const UNDO_DEPTH = 30;

export const usePlan = createKeptStore<Plan>({ name: 'plan', version: 1, schema: PlanSchema, initial: EMPTY_PLAN });

type Earlier = Pick<Plan, 'mode' | 'start' | 'via' | 'end'>;
const useHistory = create<{ earlier: Earlier[] }>(() => ({ earlier: [] }));

/** For options, which the driver can simply set back. */
export const setPlanOptions = (changes: Partial<Plan>): void => usePlan.setState(changes);

/** For the points of the plan. These edits can be undone. */
export function editPlan(edit: (plan: Plan) => Partial<Plan>): void {
  const plan = usePlan.getState();
  const changes = edit(plan);
  if (Object.keys(changes).length === 0) return;
  const { mode, start, via, end } = plan;
  useHistory.setState(({ earlier }) => ({ earlier: [{ mode, start, via, end }, ...earlier].slice(0, UNDO_DEPTH) }));
  usePlan.setState(changes);
}

export function undoEdit(): void {
  const [last, ...earlier] = useHistory.getState().earlier;
  if (!last) return;
  useHistory.setState({ earlier });
  usePlan.setState(last);
}

export const useCanUndo = (): boolean => useHistory(({ earlier }) => earlier.length > 0);

export const clearPlan = (): void => editPlan(() => ({ start: null, via: [], end: null }));

/** By its place among the alternatives: the fastest and then the scenic route, or the loops. */
export function chooseRoute(index: number): void {
  usePlan.setState(({ mode }) =>
    mode === 'loop' ? { chosenLoop: index } : { style: index === 0 ? 'fastest' : 'scenic' },
  );
}

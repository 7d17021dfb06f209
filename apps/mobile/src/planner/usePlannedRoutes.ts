import { type Directions, DirectionsSchema } from '@scenic/core/routing/directions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';
import { api, queries } from '../api/client';
import { queryClient } from '../api/connection';
import { isImpossible } from '../route/RoutingFailure';
import { useSettings } from '../settings/settingsStore';
import { createKeptStore } from '../storage/keptStore';
import type { Plan } from './plan';
import { type PlanRequest, requestFor } from './planRequest';
import { usePlan } from './planStore';

const AnswerSchema = v.object({
  request: v.string(),
  mode: v.picklist(['trip', 'loop']),
  routes: v.array(DirectionsSchema),
});
type Answer = v.InferOutput<typeof AnswerSchema>;

const NO_ANSWER: Answer = { request: '', mode: 'trip', routes: [] };

/** On the device, so that a route planned at home is still there where the signal is not. */
const useLastAnswer = createKeptStore<Answer>({
  name: 'plannedRoutes',
  version: 1,
  schema: AnswerSchema,
  initial: NO_ANSWER,
});

async function fetchRoutes(request: PlanRequest, signal: AbortSignal): Promise<Directions[]> {
  if (request.mode === 'loop') return (await api.routing.loops(request.loops, { signal })).loops;
  // The fastest route has a query of its own, so that moving the slider does not ask for it again.
  const fastest = queryClient.fetchQuery(queries.routing.directions.queryOptions({ input: request.fastest }));
  return Promise.all([fastest, api.routing.directions(request.scenic, { signal })]);
}

export interface PlannedRoutes {
  /** The fastest and the scenic route, or up to three loops. */
  routes: Directions[];
  chosen: Directions | undefined;
  /** The routes answer the plan as it was before its last change. */
  isOutdated: boolean;
  isWorking: boolean;
  error: unknown;
  retry: () => void;
}

function chosenOf(routes: Directions[], plan: Plan): Directions | undefined {
  return routes[plan.mode === 'loop' ? plan.chosenLoop : Number(plan.style === 'scenic')] ?? routes[0];
}

export function usePlannedRoutes(): PlannedRoutes {
  const plan = usePlan();
  const request = requestFor(plan, useSettings());
  const requestText = JSON.stringify(request);
  const last = useLastAnswer();

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['plannedRoutes', requestText],
    structuralSharing: false,
    queryFn: request
      ? async ({ signal }): Promise<Answer> => ({
          request: requestText,
          mode: request.mode,
          routes: await fetchRoutes(request, signal),
        })
      : skipToken,
  });
  const isComplete = request !== null;
  useEffect(() => {
    if (data) useLastAnswer.setState(data);
    else if (!isComplete) useLastAnswer.setState(NO_ANSWER);
  }, [data, isComplete]);

  // A plan that cannot be driven must not show a line. Any other failure leaves the last one standing.
  const answer = request && !isImpossible(error) ? (data ?? last) : undefined;
  const routes = answer?.mode === plan.mode ? answer.routes : NO_ANSWER.routes;
  return {
    routes,
    chosen: chosenOf(routes, plan),
    isOutdated: answer?.request !== requestText,
    isWorking: isFetching,
    error,
    retry: () => void refetch(),
  };
}

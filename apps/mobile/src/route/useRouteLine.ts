import type { Directions } from '@scenic/core/routing/directions';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { queries } from '../api/client';
import { useSettings } from '../settings/settingsStore';

export interface RouteLine {
  /** As it will be driven, with the closures that it runs into today among its notices. */
  directions: Directions | null;
  isReversed: boolean;
  isReversing: boolean;
  reverseError: unknown;
  toggleReverse: () => void;
}

/** A frozen line, in the direction that the driver wants. */
export function useRouteLine(frozen: Directions | null): RouteLine {
  const vehicle = useSettings((settings) => settings.vehicleType);
  const [wantsReverse, setWantsReverse] = useState(false);
  const inputFor = (line: Directions | null) =>
    line ? { polyline: line.polyline, waypoints: line.waypoints, gaps: line.gaps, vehicle } : skipToken;

  const reverse = useQuery(queries.routing.reverse.queryOptions({ input: inputFor(wantsReverse ? frozen : null) }));
  const line = reverse.data ?? frozen;
  const closures = useQuery(queries.routing.check.queryOptions({ input: inputFor(line) })).data?.closures;
  const directions = useMemo(
    () => (line && closures?.length ? { ...line, notices: [...closures, ...line.notices] } : line),
    [line, closures],
  );

  return {
    directions,
    isReversed: reverse.data !== undefined,
    isReversing: reverse.isLoading,
    reverseError: reverse.data ? null : reverse.error,
    toggleReverse: () => (reverse.isError && !reverse.data ? void reverse.refetch() : setWantsReverse(!wantsReverse)),
  };
}

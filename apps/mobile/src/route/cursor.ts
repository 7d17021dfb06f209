import { useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

/** The place on a route that the chart points at. A store, so that only the chart and the map redraw as it moves. */
export type Cursor = StoreApi<{ atM: number | null }>;

export const useCursor = (): Cursor => useState<Cursor>(() => createStore(() => ({ atM: null })))[0];

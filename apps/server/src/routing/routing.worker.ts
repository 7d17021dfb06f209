import { createRouter, readGraph, type Router } from '@scenic/router';
import { workerData } from 'piscina';
import { asRefused, type Outcome } from '../outcome';

export interface RoutingTask {
  method: keyof Router;
  args: unknown[];
  /** Text crosses threads far quicker than objects do, and is ready to send. */
  asJson: boolean;
}

const router = createRouter(readGraph(workerData as SharedArrayBuffer));

/** No task is a check that the thread has started. */
export default function runTask(task: RoutingTask | null): Outcome<unknown> {
  if (!task) return { value: null };
  try {
    const result: unknown = Reflect.apply(router[task.method], router, task.args);
    return { value: task.asJson ? JSON.stringify(result) : result };
  } catch (error) {
    return asRefused(error);
  }
}

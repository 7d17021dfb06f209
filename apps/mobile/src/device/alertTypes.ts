export interface Alert {
  /** Raising the same id again replaces the earlier one. */
  id: string;
  title: string;
  body?: string;
  /** The screen that a tap opens, as in a link. */
  path: string;
  /** Without it, now. */
  at?: Date;
}

/** The device's own notifications. */
export interface Alerts {
  /** Prompts if the user has not decided yet, so call it from a tap. */
  ask(channelName: string): Promise<boolean>;
  isAllowed(): Promise<boolean>;
  raise(alert: Alert): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  start(handlers: { isQuiet: () => boolean; onOpen: (path: string) => void }): void;
}

/** A device's clock may run this far ahead of the server's before its fixes count as from the future. */
export const CLOCK_SLACK_MS = 10 * 60_000;

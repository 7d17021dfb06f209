import type { Theme } from './theme';

/** Colours the browser's own parts: its bars, scroll bars and pickers. */
export function tintSystem({ scheme, colors }: Theme): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.background = colors.paper;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.paper);
}

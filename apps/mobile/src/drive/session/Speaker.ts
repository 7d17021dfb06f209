import type { Speech } from '../../device/speechTypes';

/** A prompt may wait for one other. Behind more, it would be stale by its turn. */
const MOST_WAITING = 1;

export class Speaker {
  private unfinished = new Set<object>();

  constructor(private readonly speech: Pick<Speech, 'say' | 'stop'>) {}

  say(text: string, isUrgent: boolean): void {
    if (this.unfinished.size > (isUrgent ? 0 : MOST_WAITING)) this.hush();
    const prompt = {};
    this.unfinished.add(prompt);
    this.speech.say(text, () => this.unfinished.delete(prompt));
  }

  hush(): void {
    this.unfinished.clear();
    this.speech.stop();
  }
}

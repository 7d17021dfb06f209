import { appendFileSync, writeFileSync } from 'node:fs';

const FLUSH_CHARS = 1 << 20;

/** Writes rows as they come, so that none has to stay in memory. */
export class JsonLinesFile<Row> {
  private pending = '';

  constructor(private readonly file: string) {
    writeFileSync(file, '');
  }

  write(row: Row): void {
    this.pending += `${JSON.stringify(row)}\n`;
    if (this.pending.length > FLUSH_CHARS) this.flush();
  }

  flush(): void {
    appendFileSync(this.file, this.pending);
    this.pending = '';
  }
}

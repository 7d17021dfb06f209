import * as v from 'valibot';

export interface TextLength {
  readonly min: number;
  readonly max: number;
}

/** PostgreSQL cannot store NUL or half a surrogate pair, and nobody means to type a control character. */
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

const cleaned = ({ min, max }: TextLength, tidy: (text: string) => string) =>
  v.pipe(
    v.string(),
    v.transform((text) => tidy(text.replace(UNPRINTABLE, '').normalize('NFC')).trim()),
    v.minLength(min, `Expected ${min} to ${max} characters`),
    v.maxLength(max, `Expected ${min} to ${max} characters`),
  );

/** A name or title as people type or paste it. */
export const typedLine = (length: TextLength) => cleaned(length, (text) => text.replace(/\s+/g, ' '));

/** Prose that keeps its line breaks. */
export const typedText = (length: TextLength) => cleaned(length, (text) => text);

export const UuidSchema = v.pipe(v.string(), v.uuid('Expected a UUID'), v.toLowerCase());

export const InstantSchema = v.pipe(v.string(), v.isoTimestamp());

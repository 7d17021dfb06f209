import * as v from 'valibot';

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MIN = 10;
export const CODE_TRIES = 5;

/** One plain mailbox: nothing that a mailer could read as a list, a display name or a header. */
const MAILBOX = /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~.-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.normalize('NFC'),
  v.maxLength(254),
  v.regex(MAILBOX, 'Expected an e-mail address'),
);

export const SignInCodeSchema = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/[\s-]/g, '')),
  v.regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), `Expected the ${CODE_DIGITS} digits from the e-mail`),
);

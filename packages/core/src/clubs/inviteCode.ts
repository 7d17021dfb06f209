/** Without 0, O, 1, I and L, which are mistaken for each other. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** The code in what was typed or pasted: in any case, with spaces or hyphens, or as its link. */
export function readInviteCode(typed: string): string {
  const [, code = typed] = /\/join\/([\w-]+)/.exec(typed) ?? [];
  return code
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}\p{Cc}]/gu, '')
    .toUpperCase();
}

export const spellInviteCode = (code: string): string => `${code.slice(0, 4)}-${code.slice(4)}`;

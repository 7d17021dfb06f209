const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every text that one slip turns into this one: a letter added, dropped, changed, or swapped with the next. */
export function respellingsOf(typed: string): string[] {
  const respellings = new Set<string>();
  const letters = [...typed];
  for (let i = 0; i <= letters.length; i++) {
    const [before, after] = [letters.slice(0, i).join(''), letters.slice(i + 1).join('')];
    for (const letter of ALPHABET)
      respellings.add(before + letter + (letters[i] ?? '') + after).add(before + letter + after);
    respellings.add(before + after);
    if (i + 1 < letters.length) respellings.add(before + letters[i + 1] + letters[i] + letters.slice(i + 2).join(''));
  }
  respellings.delete('');
  return [...respellings];
}

/** Whether the two differ by at most one such slip. */
export function isOneSlipAway(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) [endA, endB] = [endA - 1, endB - 1];
  if (endA - start <= 1 && endB - start <= 1) return true;
  return endA - start === 2 && endB - start === 2 && a[start] === b[start + 1] && a[start + 1] === b[start];
}

/** The words as one, had a letter been typed for one of their spaces, or a space for one of their letters. */
export function spaceSlipsOf(run: readonly string[]): string[] {
  const letters = run.join('');
  const dropped = [...letters].map((_, i, all) => all.toSpliced(i, 1).join(''));
  const filled = run.slice(1).flatMap((_, gap) => {
    const [before, after] = [run.slice(0, gap + 1).join(''), run.slice(gap + 1).join('')];
    return ALPHABET.map((letter) => before + letter + after);
  });
  return [...dropped, ...filled];
}

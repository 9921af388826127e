export const MAX_QUESTION_LENGTH = 1000;
export const MAX_TITLE_LENGTH = 60;

/** Counts as the server does: code points, without the surrounding white space. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  const characterCount = countCharacters(text);
  return characterCount > 0 && characterCount <= maxLength;
}

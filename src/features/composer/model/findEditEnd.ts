/** The index in `nextText` at which the edit from `previousText` ends, which is the cursor. */
export function findEditEnd(previousText: string, nextText: string): number {
  const sharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && previousText[prefixLength] === nextText[prefixLength])
    prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    previousText.at(-suffixLength - 1) === nextText.at(-suffixLength - 1)
  )
    suffixLength++;
  return nextText.length - suffixLength;
}

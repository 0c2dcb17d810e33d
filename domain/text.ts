import { z } from 'zod';

export function stripInvisibleCharacters(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}

/** Removes differences of case, width, composition and invisible characters. Accents remain. */
export function foldText(text: string): string {
  return (
    stripInvisibleCharacters(text)
      .normalize('NFKC')
      // The round trip applies one-to-many case mappings, such as ẞ to ß to ss.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(/ς/g, 'σ')
      // Turkish İ lowercases to i followed by a combining dot.
      .replace(/i\u0307+/g, 'i')
      .normalize('NFKC')
  );
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** The comparison key of a city, a member name or a channel name. */
export function toSearchKey(text: string): string {
  return collapseWhitespace(foldText(text));
}

/** The exclusive upper bound of a range query for the strings that start with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
  return `${prefix}\u{10ffff}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

interface LengthRange {
  min: number;
  max: number;
}

function addLengthChecks(schema: z.ZodString, { min, max }: LengthRange) {
  const message =
    min === 0 ? `Use at most ${formatNumber(max)} characters` : `Use ${min} to ${max} characters`;
  return schema.refine((text) => {
    const visibleText = stripInvisibleCharacters(text).trim();
    return visibleText.length >= min && text.length <= max;
  }, message);
}

export function createLineSchema(range: LengthRange) {
  return addLengthChecks(z.string().overwrite(collapseWhitespace), range);
}

export function createParagraphSchema(range: LengthRange) {
  return addLengthChecks(z.string().trim(), range);
}

/** A single-line field whose blank value is stored as null. */
export function createOptionalLineSchema(range: LengthRange) {
  return z
    .string()
    .nullish()
    .transform((text) => text?.trim() || null)
    .pipe(createLineSchema(range).nullable());
}

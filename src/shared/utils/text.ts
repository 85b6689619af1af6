import { z } from "zod";

const MAX_QUOTED_NAME_LENGTH = 32;

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Spaces, zero-width characters, direction marks and variation selectors. */
const INVISIBLE_TEXT = /^[\s\p{Cf}\uFE00-\uFE0F]*$/u;

/**
 * Trims `text`, composes its accents, and removes the characters that the server rejects. Text
 * without a visible character becomes empty.
 */
function cleanText(text: string): string {
  const cleanedText = Array.from(text)
    .filter((character) => character.length > 1 || !UNSTORABLE_CHARACTERS.test(character))
    .join("")
    .normalize("NFC")
    .trim();
  return INVISIBLE_TEXT.test(cleanedText) ? "" : cleanedText;
}

/** `cleanText` for a single line. Each run of spaces and line breaks becomes one space. */
export function cleanLine(text: string): string {
  return cleanText(text).replace(/[ \t\n]+/g, " ");
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
}

/** Quotes a record's name for a short message, and abbreviates a long one. */
export function quoteName(name: string): string {
  const isLong = countCodePoints(name) > MAX_QUOTED_NAME_LENGTH;
  return isLong ? `“${truncateText(name, MAX_QUOTED_NAME_LENGTH - 1).trimEnd()}…”` : `“${name}”`;
}

/** Removes case, accents and outer spaces, for comparing what people type. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/đ/g, "d")
    .trim();
}

/** "1 plan", "2 plans" */
export function formatCount(count: number, singular: string): string {
  return `${count.toLocaleString()} ${singular}${count === 1 ? "" : "s"}`;
}

/** A schema for cleaned text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number, { isMultiline = false } = {}): z.ZodString {
  return z
    .string()
    .overwrite(isMultiline ? cleanText : cleanLine)
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: ({ input }) =>
        `Keep it to ${maxLength} characters. This has ${countCodePoints(String(input))}.`,
    });
}

import { z } from "zod";

/** Control characters other than tab and line feed, and unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Trims `text` and removes invisible characters that pasting can add and the server rejects. */
export function cleanText(text: string): string {
  return Array.from(text)
    .filter((character) => character.length > 1 || !UNSTORABLE_CHARACTERS.test(character))
    .join("")
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join("");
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
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: ({ input }) =>
        `Keep it to ${maxLength} characters. This has ${countCodePoints(String(input))}.`,
    });
}

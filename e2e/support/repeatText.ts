/** Repeats `text` to exactly `length` characters, for a field at its limit. */
export function repeatText(text: string, length: number) {
  return "".padEnd(length, text).replace(/ $/, ".");
}

import { createTextSchema, quoteName } from "@/shared/utils/text";

const schema = createTextSchema(80);

it("accepts 80 emoji unchanged", () => {
  expect(schema.parse("🎒".repeat(80))).toBe("🎒".repeat(80));
});

it("rejects 81 emoji with their count", () => {
  expect(schema.safeParse("🎒".repeat(81)).error?.issues[0]?.message).toBe(
    "Keep it to 80 characters. This has 81.",
  );
});

it("counts the length after trimming", () => {
  expect(schema.parse(`  ${"x".repeat(80)}\n`)).toHaveLength(80);
});

it.each([
  ["U+0000", "\u0000"],
  ["U+0085", "\u0085"],
  ["an unpaired surrogate", "\ud83c"],
])("removes %s", (_name, character) => {
  expect(schema.parse(`Night${character} train`)).toBe("Night train");
});

it("keeps joined emoji", () => {
  expect(schema.parse("Hike 🧗‍♀️")).toBe("Hike 🧗‍♀️");
});

it("keeps line breaks in multiline text", () => {
  const multilineSchema = createTextSchema(80, { isMultiline: true });
  expect(multilineSchema.parse("Car 7\r\nBerth 12")).toBe("Car 7\nBerth 12");
});

it("replaces line breaks and repeated spaces in a single line with one space", () => {
  expect(schema.parse("Night  train\nnorth")).toBe("Night train north");
});

it("treats text without a visible character as empty", () => {
  expect(schema.parse("\u200B \u200E")).toBe("");
});

it("composes accents that were typed as separate characters", () => {
  expect(schema.parse("Hue\u0302\u0301")).toBe("Hu\u1EBF");
});

it("quoteName abbreviates a long name", () => {
  expect(quoteName("Overnight sleeper bus across the mountains")).toBe(
    "“Overnight sleeper bus across th…”",
  );
});

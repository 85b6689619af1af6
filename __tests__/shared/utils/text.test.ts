import { createTextSchema } from "@/shared/utils/text";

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

it("keeps line breaks and joined emoji", () => {
  expect(schema.parse("Hike\n🧗‍♀️")).toBe("Hike\n🧗‍♀️");
});

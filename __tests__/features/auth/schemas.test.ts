import { signUpSchema } from "@/features/auth/schemas";

const VALID_VALUES = { displayName: "Traveller", email: "you@example.com" };

it.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])("validates a password of %i characters as %s", (length, isValid) => {
  expect(signUpSchema.safeParse({ ...VALID_VALUES, password: "x".repeat(length) }).success).toBe(
    isValid,
  );
});

it("keeps the spaces around a password", () => {
  const password = " correct horse ";
  expect(signUpSchema.parse({ ...VALID_VALUES, password }).password).toBe(password);
});

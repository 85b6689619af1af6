import { z } from "zod";

import { normalizeNumberText } from "@/shared/utils/parseDecimalInput";
import { countCodePoints, createTextSchema } from "@/shared/utils/text";

const emailSchema = createTextSchema(254).regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  "Enter an email address, like you@example.com.",
);

const newPasswordSchema = z
  .string()
  .refine((password) => countCodePoints(password) >= 8, "Use at least 8 characters.")
  .refine((password) => countCodePoints(password) <= 128, "Use at most 128 characters.");

export const displayNameSchema = createTextSchema(30).refine(
  (name) => countCodePoints(name) >= 2,
  "Use at least 2 characters.",
);

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

/** Has the fields of `signUpSchema`, so that one form keeps its values when it changes mode. */
export const signInSchema = z.object({
  displayName: z.string(),
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
});

export type CredentialsFormValues = z.infer<typeof signUpSchema>;

export const resetRequestSchema = z.object({ email: emailSchema });

export const newPasswordFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeNumberText)
    .regex(/^\d{6}$/, "Enter the 6 digits from the email."),
  password: newPasswordSchema,
});

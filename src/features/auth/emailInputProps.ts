export const EMAIL_INPUT_PROPS = {
  label: "Email",
  placeholder: "you@example.com",
  inputMode: "email",
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "email",
} as const;

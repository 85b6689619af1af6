import { clsx } from "clsx";
import { type ReactElement, type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { Field } from "./Field";
import { TextInput, type TextInputProps } from "./TextInput";

const WRAPPING_INPUT_PROPS = { multiline: true, submitBehavior: "blurAndSubmit" } as const;

type LabelledInputProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
  label: string;
  accessory?: ReactNode;
  error?: string;
  isInvalid?: boolean;
  /** For one line of text that can be too long for the field. Return adds no line break. */
  isWrapping?: boolean;
};

export function LabelledInput({
  label,
  accessory,
  error,
  isInvalid,
  isWrapping = false,
  className,
  ...inputProps
}: LabelledInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      isInvalid={isInvalid}
      isFocused={isFocused}
      className={className}
    >
      <TextInput
        {...(isWrapping && WRAPPING_INPUT_PROPS)}
        {...inputProps}
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={clsx("px-3.5", inputProps.multiline && "min-h-[88px]")}
      />
      {accessory}
    </Field>
  );
}

type TextFieldProps<Values extends FieldValues, Output> = Omit<
  LabelledInputProps,
  "value" | "ref" | "error" | "isInvalid"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** For a field in a `FieldRow`, which shows the message. */
  isErrorHidden?: boolean;
};

/** A `LabelledInput` bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  isErrorHidden = false,
  onChangeText,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <LabelledInput
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={isErrorHidden ? undefined : fieldState.error?.message}
      isInvalid={fieldState.invalid}
    />
  );
}

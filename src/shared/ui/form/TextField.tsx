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

type Props<Values extends FieldValues, Output> = Omit<
  TextInputProps,
  "value" | "ref" | "onFocus" | "onBlur"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  accessory?: ReactNode;
  /** For a field in a `FieldRow`, which shows the message. */
  isErrorHidden?: boolean;
};

/** A labelled input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  accessory,
  isErrorHidden = false,
  className,
  onChangeText,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      error={isErrorHidden ? undefined : fieldState.error?.message}
      isInvalid={fieldState.invalid}
      isFocused={isFocused}
      className={className}
    >
      <TextInput
        {...inputProps}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={clsx("px-3.5", inputProps.multiline && "max-h-40 min-h-[88px]")}
      />
      {accessory}
    </Field>
  );
}

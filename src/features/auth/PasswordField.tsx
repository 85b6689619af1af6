import { type ReactElement, useState } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

import { TextField } from "@/shared/ui/form/TextField";
import { IconButton } from "@/shared/ui/IconButton";

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isNewPassword: boolean;
  onSubmitEditing: () => void;
};

export function PasswordField<Values extends FieldValues>({
  isNewPassword,
  onSubmitEditing,
  ...fieldProps
}: Props<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      placeholder={isNewPassword ? "At least 8 characters" : undefined}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? "new-password" : "current-password"}
      returnKeyType="go"
      onSubmitEditing={() => onSubmitEditing()}
      accessory={
        <IconButton
          label={isVisible ? "Hide password" : "Show password"}
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
          className="mr-1"
        />
      }
    />
  );
}

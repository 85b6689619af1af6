import { clsx } from "clsx";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";

import { Icon } from "../Icon";
import { Text } from "../Text";
import { useAnnouncement } from "../useAnnouncement";

type FieldProps = {
  ref?: Ref<View>;
  label: string;
  children: ReactNode;
  error?: string;
  /** Marks the field as invalid when its message is shown elsewhere. */
  isInvalid?: boolean;
  isFocused?: boolean;
  className?: string;
};

/** The label, frame and error message around an input. */
export function Field({
  ref,
  label,
  children,
  error,
  isInvalid = error !== undefined,
  isFocused = false,
  className,
}: FieldProps): ReactElement {
  // The padding compensates for the thinner border, so that focus does not move the content.
  const validClassName = isFocused ? "border-2 border-accent" : "border border-border-strong p-px";
  return (
    <View ref={ref} className={clsx("gap-1.5", className)}>
      <Text variant="secondaryStrong" aria-hidden>
        {label}
      </Text>
      <View
        className={clsx(
          "min-h-control flex-row items-center overflow-hidden rounded-input bg-surface",
          isInvalid ? "border-2 border-danger" : validClassName,
        )}
      >
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text role="alert" variant="secondary" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

type FieldRowProps = { children: ReactNode; error: string | undefined };

/** Fields side by side, with one full-width error message below them. */
export function FieldRow({ children, error }: FieldRowProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">{children}</View>
      <FieldError message={error} />
    </View>
  );
}

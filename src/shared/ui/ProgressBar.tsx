import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

const FILL_CLASSES = { success: "bg-success", warning: "bg-warning-fill", danger: "bg-danger" };

type Props = { label: string; percent: number; tone?: keyof typeof FILL_CLASSES };

export function ProgressBar({ label, percent, tone = "success" }: Props): ReactElement {
  const filledPercent = Math.min(Math.round(percent), 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={filledPercent}
      className="h-2.5 overflow-hidden rounded-full bg-surface-muted"
    >
      <View
        testID="progress-fill"
        className={clsx("h-full rounded-full", FILL_CLASSES[tone])}
        style={{ width: `${filledPercent}%` }}
      />
    </View>
  );
}

import { clsx } from "clsx";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";

import type { TimePickerProps } from "@/shared/device/DeviceServices";
import { Button } from "@/shared/ui/Button";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { Text } from "@/shared/ui/Text";

function listPaddedNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * step).padStart(2, "0"));
}

/** Stands in for the system time picker, which exists only on phones. */
export function FakeTimePicker({ initialTime, onConfirm }: TimePickerProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3));

  function confirmTime(): void {
    close();
    onConfirm(`${hour}:${minute}`);
  }

  return (
    <Sheet title="Time">
      <ScrollBody footer={<Button label="Done" onPress={confirmTime} />}>
        <NumberGrid
          label="Hour"
          options={listPaddedNumbers(24, 1)}
          value={hour}
          onChange={setHour}
        />
        <NumberGrid
          label="Minute"
          options={listPaddedNumbers(12, 5)}
          value={minute}
          onChange={setMinute}
        />
      </ScrollBody>
    </Sheet>
  );
}

type NumberGridProps = {
  label: string;
  options: string[];
  value: string;
  onChange: (value: string) => void;
};

function NumberGrid({ label, options, value, onChange }: NumberGridProps): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      <Text variant="secondaryStrong" className="mb-1.5 w-full">
        {label}
      </Text>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-label={`${label} ${option}`}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={clsx(
            "h-11 w-1/6 items-center justify-center rounded-input active:opacity-60",
            option === value && "bg-primary",
          )}
        >
          <Text variant="mono" color={option === value ? "onPrimary" : "text"}>
            {option}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

import DateTimePicker from "@react-native-community/datetimepicker";
import { type ReactElement, useCallback, useState } from "react";
import { Platform, View } from "react-native";

import { Button } from "@/shared/ui/Button";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { getLocalTime } from "@/shared/utils/dates";
import { USES_24_HOUR_CLOCK } from "@/shared/utils/formatDates";

import type { TimePickerProps } from "./DeviceServices";

/** No time zone changed its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = "2020-06-15";

function createPickerValue(time: string): Date {
  return new Date(`${REFERENCE_DATE}T${time}:00`);
}

function IosTimePicker({ initialTime, onConfirm }: TimePickerProps): ReactElement {
  const { close } = useCurrentOverlay();
  const [value, setValue] = useState(() => createPickerValue(initialTime));

  function confirmTime(): void {
    close();
    onConfirm(getLocalTime(value.getTime()));
  }

  return (
    <Sheet title="Time">
      <ScrollBody footer={<Button label="Done" onPress={confirmTime} />}>
        <View className="items-center">
          <DateTimePicker
            mode="time"
            display="spinner"
            value={value}
            onValueChange={(_event, date) => setValue(date)}
          />
        </View>
      </ScrollBody>
    </Sheet>
  );
}

function AndroidTimePicker({ initialTime, onConfirm }: TimePickerProps): ReactElement {
  const { close } = useCurrentOverlay();
  // The library opens the system dialog again whenever a callback prop changes.
  const confirmTime = useCallback(
    (_event: unknown, date: Date) => {
      close();
      onConfirm(getLocalTime(date.getTime()));
    },
    [close, onConfirm],
  );
  return (
    <DateTimePicker
      mode="time"
      is24Hour={USES_24_HOUR_CLOCK}
      value={createPickerValue(initialTime)}
      onValueChange={confirmTime}
      onDismiss={close}
    />
  );
}

export const NativeTimePicker = Platform.OS === "android" ? AndroidTimePicker : IosTimePicker;

import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { NativeTimePicker } from "@/shared/device/NativeTimePicker";

import { createTrip } from "../../../dev/demo/factories";
import { createTestDevice } from "../../support/createTestDevice";
import { openFirstTrip, pressButton, renderApp, runActionAndFlush } from "../../support/renderApp";
import { storeSignedInAccount } from "../../support/storeSignedInAccount";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

it("puts the local time from the system picker in the Time field", async () => {
  const device = await createTestDevice();
  await storeSignedInAccount(device, { trip: [createTrip()] });
  await renderApp(device, { TimePicker: NativeTimePicker });
  await openFirstTrip();
  await pressButton("Add plan");
  await pressButton(/^Time:/);

  const picker = screen.UNSAFE_getByProps({ mode: "time" });
  await runActionAndFlush(() => fireEvent(picker, "valueChange", {}, new Date(2020, 5, 15, 18, 5)));
  if (Platform.OS === "ios") await pressButton("Done");

  expect(screen.getByRole("button", { name: "Time: 18:05" })).toBeOnTheScreen();
});

import { screen } from "@testing-library/react-native";

import { createTestDevice } from "../support/createTestDevice";
import { pressButton, renderApp } from "../support/renderApp";

it("starts the app on Retry after the database failed to open", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const device = await createTestDevice();
  const openSqlConnection = jest
    .fn(async () => device.sqlConnection)
    .mockRejectedValueOnce(new Error("unable to open database file"));
  await renderApp(device, { openSqlConnection });

  await pressButton("Retry");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

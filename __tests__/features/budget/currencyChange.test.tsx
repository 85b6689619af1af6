import { screen } from "@testing-library/react-native";

import { getHeadlineAmount, openBudget, THB_FIELDS } from "./openBudget";
import { createExpense, createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import {
  chooseCurrency,
  enterText,
  pressButton,
  receiveRemoteChanges,
} from "../../support/renderApp";

describe("after the trip's currency changes from EUR to THB", () => {
  beforeEach(async () => {
    await openBudget([createExpense({ amount: "100.00" }), createExpense(THB_FIELDS)]);
    await pressButton("Edit trip");
    await chooseCurrency("THB");
    await pressButton("Save");
  });

  it("asks at once for a rate for EUR only", async () => {
    expect(await screen.findAllByLabelText(/^1 \w+ in THB$/)).toEqual([
      screen.getByLabelText("1 EUR in THB"),
    ]);
  });

  it("omits the EUR expense from spent, and says so", async () => {
    await pressButton("Close");
    expect(getHeadlineAmount()).toHaveTextContent("THB 1,000.00");
    expect(screen.getByText("1 expense needs a rate")).toBeOnTheScreen();
  });

  it("marks the Dashboard's total as incomplete", async () => {
    await pressButton("Close");
    await pressButton("Back");
    expect(screen.getByTestId("trip-row")).toHaveTextContent(/THB 1,000.00 · rates missing/);
  });

  it("counts the expense once it has a rate", async () => {
    await enterText("1 EUR in THB", "38,5");
    await pressButton("Save");
    expect(getHeadlineAmount()).toHaveTextContent("THB 4,850.00");
  });
});

describe("after another device changes the trip's currency to GBP", () => {
  beforeEach(async () => {
    const device = await openBudget([createExpense(), createExpense(), createExpense(THB_FIELDS)]);
    const trip = createTrip({ id: DEFAULT_TRIP_ID, currency: "GBP" });
    await receiveRemoteChanges(device, {
      trips: [{ ...trip, updatedAt: "2027-01-02T00:00:00.000Z" }],
    });
  });

  it("counts the expenses that need a rate", () => {
    expect(screen.getByText("3 expenses need a rate")).toBeOnTheScreen();
  });

  it("asks for one rate per expense currency", async () => {
    await pressButton(/^Add$/);
    expect(await screen.findAllByLabelText(/^1 (EUR|THB) in GBP$/)).toHaveLength(2);
  });
});

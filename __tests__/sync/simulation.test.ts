import { runSimulation } from "./support/runSimulation";
import {
  createAccount,
  indexById,
  killServer,
  readServerRecords,
  startTestServer,
} from "./support/testServer";
import type { ApiServer } from "../../dev/scripts/apiServer";

const [firstSeed = 1, lastSeed = firstSeed] = (process.env.SIMULATION_SEEDS ?? "1-20")
  .split("-")
  .map(Number);
const seeds = Array.from({ length: lastSeed - firstSeed + 1 }, (_, index) => firstSeed + index);

let server: ApiServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => killServer(server));

it.each(seeds)("converges on the latest write of each record with seed %i", async (seed) => {
  const account = await createAccount(server);

  const { devices, expectedState } = await runSimulation(server.url, account, seed);

  const serverRecords = await readServerRecords(account);
  const { listRecords, toComparableRecord } = expectedState;
  expect(indexById(serverRecords.map(toComparableRecord))).toEqual(
    indexById(listRecords().map(toComparableRecord)),
  );
  for (const device of devices) {
    expect(indexById(await device.readAllRecords())).toEqual(indexById(serverRecords));
    expect(device.getStatus()).toMatchObject({ pendingChangeCount: 0, failure: null });
    device.closeDatabase();
  }
});

import type { AxiosAdapter } from "axios";

import type { RecordChange } from "@/shared/sync/recordChanges";

import { createDevice, type Device } from "./createDevice";
import { createExpectedState } from "./createExpectedState";
import { createFaultyAdapter, sendHttpRequest } from "./createFaultyAdapter";
import { createRandom } from "./createRandom";
import { generateChanges } from "./generateChanges";
import { indexById } from "./testServer";
import type { ApiAccount } from "../../../dev/demo/apiAccount";

const DEVICE_COUNT = 3;
const STEP_COUNT = 70;
const FAULT_PROBABILITY = 0.2;
const MAX_CLOCK_SKEW_MS = 48 * 3_600_000;

/** Runs random steps on three devices over a faulty network, then syncs them without faults. */
export async function runSimulation(serverUrl: string, account: ApiAccount, seed: number) {
  const random = createRandom(seed);
  const expectedState = createExpectedState();
  const sendWithFault = createFaultyAdapter(random);
  const undoChanges = new Map<Device, RecordChange[]>();
  const devices: Device[] = [];
  let trueTimeMs = Date.parse("2027-03-01T00:00:00Z");
  let areFaultsEnabled = false;

  async function performWrite(device: Device) {
    trueTimeMs += 60_000;
    const changes =
      (random.getBoolean(0.15) && undoChanges.get(device)) ||
      (await generateChanges(device, random));
    const shownRecords = indexById(await device.readAllRecords());
    for (const change of changes) expectedState.recordWrite(change, shownRecords[change.record.id]);
    undoChanges.set(device, await device.storeChanges(changes));
  }

  const adapter: AxiosAdapter = async (config) => {
    const hasFault = areFaultsEnabled && random.getBoolean(FAULT_PROBABILITY);
    const response = await (hasFault ? sendWithFault(config) : sendHttpRequest(config));
    // A write while a request is in flight.
    if (areFaultsEnabled && random.getBoolean(0.08)) {
      await performWrite(random.pickElement(devices));
    }
    if (typeof response.data !== "string") return response;
    // Puts the server on the simulation's clock.
    const serverTime = `"serverTime":"${new Date(trueTimeMs).toISOString()}"`;
    return { ...response, data: response.data.replace(/"serverTime":"[^"]+"/, serverTime) };
  };

  for (let index = 0; index < DEVICE_COUNT; index++) {
    const skewMs = random.getInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
    devices.push(
      await createDevice(serverUrl, account, { getTime: () => trueTimeMs + skewMs, adapter }),
    );
  }

  // Every device starts with the same trip, so that their writes conflict.
  await performWrite(devices[0]!);
  for (const device of devices) await device.requestSync();

  areFaultsEnabled = true;
  for (let step = 0; step < STEP_COUNT; step++) {
    const device = random.pickElement(devices);
    const percentile = random.getInteger(1, 100);
    if (percentile <= 55) await performWrite(device);
    else if (percentile <= 82) await device.requestSync();
    else if (percentile <= 92) await device.setOnline(random.getBoolean(0.6));
    else await device.restartApp();
  }

  areFaultsEnabled = false;
  for (const device of devices) {
    await device.setOnline(true);
    // Resumes an engine that a 401 paused, as signing in again does.
    await device.restartApp();
  }
  for (const device of devices) await device.requestSync();
  return { devices, expectedState };
}

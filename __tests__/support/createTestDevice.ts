import { createFakeApi } from "../../dev/fakes/createFakeApi";
import { createFakeClock } from "../../dev/fakes/createFakeClock";
import { createFakeConnectivity } from "../../dev/fakes/createFakeConnectivity";
import { createFakeEventStream } from "../../dev/fakes/createFakeEventStream";
import { createFakeLocationService } from "../../dev/fakes/createFakeLocationService";
import { createMemoryTokenStorage } from "../../dev/fakes/createMemoryTokenStorage";
import { openMemorySqlConnection } from "../../dev/fakes/openMemorySqlConnection";

/** The fakes of one phone. Its storage outlives a restart of the app. `time` is local. */
export async function createTestDevice(time = "2027-01-09T09:41") {
  const clock = createFakeClock(time);
  const connectivity = createFakeConnectivity();
  return {
    clock,
    connectivity,
    fakeApi: createFakeApi(clock, connectivity),
    sqlConnection: await openMemorySqlConnection(),
    eventStream: createFakeEventStream(),
    location: createFakeLocationService(),
    tokenStorage: createMemoryTokenStorage(),
    fileSharing: { shareJsonFile: jest.fn(), deleteSharedFiles: jest.fn() },
    requestGoogleIdToken: null,
    playHapticEffect: jest.fn(),
    setScreenReaderFocus: jest.fn(),
  };
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

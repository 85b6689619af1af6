import { subscribeToServerEvents } from "@/shared/sync/subscribeToServerEvents";

import { createFakeClock } from "../../../dev/fakes/createFakeClock";
import { createFakeEventStream } from "../../../dev/fakes/createFakeEventStream";

const flushPromises = () => new Promise(setImmediate);

function createSubscription() {
  const clock = createFakeClock(0);
  const { fetchStream, connections } = createFakeEventStream();
  const onEvent = jest.fn();
  const unsubscribe = subscribeToServerEvents({
    url: "/events",
    token: "token",
    clock,
    fetchStream,
    onEvent,
  });
  async function advanceTime(durationMs: number) {
    await flushPromises();
    clock.advanceTime(durationMs);
  }
  return { connections, onEvent, unsubscribe, advanceTime };
}

it("reports an event that arrives in two chunks", async () => {
  const { connections, onEvent } = createSubscription();
  connections[0]!.sendText("data: cha");
  connections[0]!.sendText("nged\n\n");
  await flushPromises();
  expect(onEvent).toHaveBeenCalledTimes(1);
});

it("reconnects after the stream ends", async () => {
  const { connections, advanceTime } = createSubscription();
  connections[0]!.close();
  await advanceTime(1000);
  expect(connections).toHaveLength(2);
});

it("reconnects after an idle timeout of 60 s", async () => {
  const { connections, advanceTime } = createSubscription();
  await advanceTime(60_000);
  await advanceTime(1000);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it("stays connected while keep-alive comments arrive", async () => {
  const { connections, advanceTime } = createSubscription();
  await advanceTime(50_000);
  connections[0]!.sendText(":\n\n");
  await advanceTime(50_000);
  expect(connections[0]!.signal.aborted).toBe(false);
});

it("does not reconnect after unsubscribe", async () => {
  const { connections, unsubscribe, advanceTime } = createSubscription();
  unsubscribe();
  await advanceTime(60_000);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});

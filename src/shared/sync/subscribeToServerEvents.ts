import { createParser } from "eventsource-parser";

import type { Clock, FetchStream, Unsubscribe } from "@/shared/device/DeviceServices";

import { calculateRetryDelay } from "./calculateRetryDelay";

/** The server sends a keep-alive comment every 25 s. */
const IDLE_TIMEOUT_MS = 60_000;

type Options = {
  url: string;
  token: string;
  clock: Clock;
  fetchStream: FetchStream;
  onEvent: () => void;
};

/** Keeps a stream of server-sent events open, and reconnects with backoff when it ends. */
export function subscribeToServerEvents({
  url,
  token,
  clock,
  fetchStream,
  onEvent,
}: Options): Unsubscribe {
  let isSubscribed = true;
  let failureCount = 0;
  let connection: AbortController;
  let cancelTimer: (() => void) | undefined;

  function replaceTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    if (isSubscribed) cancelTimer = clock.scheduleCallback(callback, delayMs);
  }

  function resetIdleTimeout(): void {
    replaceTimer(() => connection.abort(), IDLE_TIMEOUT_MS);
  }

  function handleEvent(): void {
    failureCount = 0;
    onEvent();
  }

  async function readEvents(): Promise<void> {
    resetIdleTimeout();
    const headers = { Accept: "text/event-stream", Authorization: `Bearer ${token}` };
    const { status, body } = await fetchStream(url, { headers, signal: connection.signal });
    // The pull gets the same 401, and the sync engine reports it.
    if (status === 401) onEvent();
    if (status !== 200 || body === null) return;

    const reader = body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: handleEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      resetIdleTimeout();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  function scheduleReconnect(): void {
    failureCount += 1;
    replaceTimer(openConnection, calculateRetryDelay(failureCount));
  }

  function openConnection(): void {
    connection = new AbortController();
    readEvents().then(scheduleReconnect, scheduleReconnect);
  }

  openConnection();
  return () => {
    isSubscribed = false;
    cancelTimer?.();
    connection.abort();
  };
}

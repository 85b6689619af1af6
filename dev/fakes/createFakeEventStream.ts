import type { FetchStream } from "@/shared/device/DeviceServices";

export type FakeEventStream = {
  fetchStream: FetchStream;
  /** One entry per request, in order. */
  connections: { signal: AbortSignal; sendText: (text: string) => void; close: () => void }[];
};

export function createFakeEventStream(): FakeEventStream {
  const connections: FakeEventStream["connections"] = [];
  return {
    connections,
    async fetchStream(_url, { signal }) {
      const body = new ReadableStream<Uint8Array>({
        start(controller) {
          signal.addEventListener("abort", () =>
            controller.error(new Error("the request was aborted")),
          );
          connections.push({
            signal,
            sendText: (text) => controller.enqueue(new TextEncoder().encode(text)),
            close: () => controller.close(),
          });
        },
      });
      return { status: 200, body };
    },
  };
}

import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";

import type { DeviceServices } from "@/shared/device/DeviceServices";
import { type Runtime, RuntimeContext } from "@/shared/RuntimeContext";

import { createRuntime } from "./createRuntime";
import { LiveUpdates } from "./LiveUpdates";

type Props = { services: DeviceServices; children: ReactNode };

/** Renders nothing until the local database is open. */
export function RuntimeProvider({ services, children }: Props): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    createRuntime(services).then(setRuntime, showBoundary);
  }, [services, showBoundary]);

  useEffect(() => {
    if (runtime === null) return;
    return () => {
      void runtime.syncEngine.stop();
      runtime.queryClient.clear();
    };
  }, [runtime]);

  if (runtime === null) return null;
  return (
    <RuntimeContext value={runtime}>
      <LiveUpdates />
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

import type { ApiClient } from "@/shared/api/createApiClient";
import type { Database } from "@/shared/db/openDatabase";
import type { Clock } from "@/shared/device/DeviceServices";

/** What one push or pull needs. After `signal` aborts, it makes no further request. */
export type SyncContext = { database: Database; api: ApiClient; clock: Clock; signal: AbortSignal };

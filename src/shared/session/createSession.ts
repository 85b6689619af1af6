import { sql } from "drizzle-orm";
import type { StoreApi } from "zustand/vanilla";

import type { AuthResponse, User } from "@/shared/api/types";
import type { Database, QueryExecutor } from "@/shared/db/openDatabase";
import * as schema from "@/shared/db/schema";
import type { TokenStorage } from "@/shared/device/DeviceServices";
import type { SyncEngine } from "@/shared/sync/createSyncEngine";

/** A user without a token, or with an expired one, can still use the local data. */
export type SessionState = { user: User | null; token: string | null };

export type Session = {
  store: StoreApi<SessionState>;
  /** Loads the stored session, without network access. */
  restore: () => Promise<void>;
  /** Keeps the local data and the queue for the same user, and clears them for another. */
  signIn: (response: AuthResponse) => Promise<void>;
  /** Stores a newer profile. Does nothing unless `user` is still the one signed in. */
  updateUser: (user: User) => Promise<void>;
  /** Removes the session and all local data, including pending changes. */
  clear: () => Promise<void>;
};

type SessionOptions = {
  store: StoreApi<SessionState>;
  database: Database;
  tokenStorage: TokenStorage;
  syncEngine: SyncEngine;
  onDataCleared: () => void;
};

export function createSession({
  store,
  database,
  tokenStorage,
  syncEngine,
  onDataCleared,
}: SessionOptions): Session {
  async function restore(): Promise<void> {
    const stored = await database.runQuery((executor) =>
      executor.select().from(schema.account).get(),
    );
    if (!stored) {
      // The iOS keychain keeps its values when the app is reinstalled.
      await tokenStorage.deleteToken();
      return;
    }
    // A token that cannot be decrypted must not block the local data.
    const token = await tokenStorage.readToken().catch(() => null);
    store.setState({ user: stored.user, token });
    await syncEngine.start();
  }

  async function signIn({ user, token }: AuthResponse): Promise<void> {
    const isSameUser = store.getState().user?.id === user.id;
    await syncEngine.stop();
    // Cleared before the token is written, so that a crash cannot pair it with another's queue.
    if (!isSameUser) await clearStoredData();
    await tokenStorage.writeToken(token);
    await database.runTransaction(async (transaction) => {
      if (isSameUser) await transaction.update(schema.account).set({ user });
      else await transaction.insert(schema.account).values({ user });
    });
    store.setState({ token });
    await syncEngine.start();
    store.setState({ user });
  }

  function updateUser(user: User): Promise<void> {
    return database.runQuery(async (executor) => {
      if (store.getState().user?.id !== user.id) return;
      await executor.update(schema.account).set({ user });
      store.setState({ user });
    });
  }

  async function clear(): Promise<void> {
    await syncEngine.stop();
    await clearStoredData();
    store.setState({ user: null, token: null });
  }

  async function clearStoredData(): Promise<void> {
    await database.runTransaction(deleteAllRows);
    // The write-ahead log still holds the deleted rows.
    await database.runQuery((executor) => executor.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`));
    await tokenStorage.deleteToken();
    onDataCleared();
  }

  return { store, restore, signIn, updateUser, clear };
}

async function deleteAllRows(transaction: QueryExecutor): Promise<void> {
  for (const table of Object.values(schema)) await transaction.delete(table);
}

import generated from "@/shared/db/migrations/migrations";
import { openDatabase } from "@/shared/db/openDatabase";
import * as schema from "@/shared/db/schema";

import { openMemorySqlConnection } from "../../../dev/fakes/openMemorySqlConnection";

const migrations: string[] = Object.values(generated.migrations);
const schemaVersions = migrations.map((_migration, index) => index + 1);

/** Rows as the first schema version stores them. */
const FIRST_VERSION_ROWS = [
  `INSERT INTO trips VALUES ('t', 'Laos', '2027-03-01', '2027-03-05', 'EUR', '500.00', '[]', '2027-01-01T00:00:00.000Z')`,
  `INSERT INTO pending_changes VALUES (1, 'trip', 't', 'create', '{"id":"t"}', 2)`,
];

async function openDatabaseFromVersion(version: number) {
  const connection = await openMemorySqlConnection();
  const [first, ...later] = migrations
    .slice(0, version)
    .map((migration) => migration.split("--> statement-breakpoint"));
  for (const statement of [
    ...first!,
    ...FIRST_VERSION_ROWS,
    ...later.flat(),
    `PRAGMA user_version = ${version}`,
  ]) {
    await connection.runStatement(statement, []);
  }
  return openDatabase(connection);
}

it.each(schemaVersions)(
  "keeps records and queued changes stored by schema version %i",
  async (version) => {
    const database = await openDatabaseFromVersion(version);
    const rowsByTable: Record<string, unknown> = {};
    for (const [name, table] of Object.entries(schema)) {
      rowsByTable[name] = await database.runQuery((executor) => executor.select().from(table));
    }
    expect(rowsByTable).toMatchObject({
      trips: [{ name: "Laos", budget: "500.00" }],
      pendingChanges: [{ payload: { id: "t" }, attempts: 2 }],
    });
  },
);

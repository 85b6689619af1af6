import { dequal } from "dequal";

import type { Entity, RecordTypes, SyncedRecord } from "./entities";

type ChangeTo<Record> =
  | { op: "create" | "delete"; record: Record }
  // `record` is the version that the screen showed. `fields` are applied to the current version, or
  // to `record` if it was deleted elsewhere. A "renumber" never overrides another device's write.
  | { op: "update" | "renumber"; record: Record; fields: Partial<Record> };

/** A description of one write. Pure functions return these, and `commitChanges` performs them. */
export type RecordChange<Kind extends Entity = Entity> = {
  [Key in Kind]: { entity: Key } & ChangeTo<RecordTypes[Key]>;
}[Kind];

/** Returns the record after `change`. Null means that the record does not exist. */
export function applyChange(
  current: SyncedRecord | null,
  change: RecordChange,
): SyncedRecord | null {
  switch (change.op) {
    case "create":
      return change.record;
    case "update":
      return { ...(current ?? change.record), ...change.fields } as SyncedRecord;
    case "renumber":
      return current && ({ ...current, ...change.fields } as SyncedRecord);
    case "delete":
      return null;
  }
}

/** Every element of `changes` must have the entity of `records`. Unchanged records keep identity. */
export function applyChangesToList<Record extends SyncedRecord>(
  records: readonly Record[],
  changes: readonly RecordChange[],
): Record[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const change of changes) {
    const { id } = change.record;
    const next = applyChange(recordsById.get(id) ?? null, change);
    if (next === null) recordsById.delete(id);
    else recordsById.set(id, next as Record);
  }
  return [...recordsById.values()];
}

/** Returns the change that undoes `change`, given the record before it. */
export function invertChange(change: RecordChange, previous: SyncedRecord | null): RecordChange {
  const { entity, record } = change;
  if (!("fields" in change)) {
    const op = change.op === "create" ? "delete" : "create";
    return { entity, op, record: previous ?? record } as RecordChange;
  }
  const previousEntries = Object.entries(previous ?? record).filter(
    ([name]) => name in change.fields,
  );
  return { ...change, fields: Object.fromEntries(previousEntries) };
}

/** Returns the fields of `edited` whose values differ from those of `original`. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Partial<Fields>>,
  edited: Fields,
): Partial<Fields> {
  const entries = Object.entries(edited).filter(
    ([name, value]) => !dequal(original[name as keyof Fields], value),
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Returns all of `group` if any of it was edited. For fields that are only valid together. */
export function pickGroupIfChanged<Fields extends object>(
  original: NoInfer<Fields>,
  group: Fields,
): Partial<Fields> {
  return Object.keys(pickChangedFields(original, group)).length > 0 ? group : {};
}

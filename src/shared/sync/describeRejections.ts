import { formatMoneyWithCode } from "@/shared/utils/formatMoney";
import { formatCount } from "@/shared/utils/text";

import { ENTITY_DEFINITIONS } from "./entities";
import type { RejectedChange } from "./pullChanges";

const MAX_NAMED_RECORD_COUNT = 3;

type NamingFields = Partial<Record<"name" | "title" | "amount" | "currency", string>>;

function getRecordName({ entity, payload }: RejectedChange): string {
  // The payload of a deletion has none of these fields.
  const { name, title, amount, currency } = payload as NamingFields;
  if (amount && currency) return `an expense of ${formatMoneyWithCode(amount, currency)}`;
  if (name) return entity === "trip" ? `the trip “${name}”` : `“${name}”`;
  if (title) return `“${title}”`;
  return `a deleted ${ENTITY_DEFINITIONS[entity].displayName}`;
}

/** Returns one message that names what the server did not save. */
export function describeRejections(rejections: readonly RejectedChange[]): string {
  const names = rejections.slice(0, MAX_NAMED_RECORD_COUNT).map(getRecordName).join(", ");
  const otherCount = rejections.length - MAX_NAMED_RECORD_COUNT;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, "other")}` : "";
  return `This affects ${names}${others}. The trip may have been deleted on another device.`;
}

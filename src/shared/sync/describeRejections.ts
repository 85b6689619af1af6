import { formatMoneyWithCode } from "@/shared/utils/formatMoney";
import { formatCount } from "@/shared/utils/text";

import type { RejectedChange } from "./pullChanges";

const MAX_NAMED_RECORD_COUNT = 3;

type RecordLabelFields = Partial<Record<"name" | "title" | "amount" | "currency", string>>;

/** Returns null for a deletion, whose payload has no content. */
function getRecordName({ entity, payload }: RejectedChange): string | null {
  const { name, title, amount, currency } = payload as RecordLabelFields;
  if (amount && currency) return `an expense of ${formatMoneyWithCode(amount, currency)}`;
  if (name) return entity === "trip" ? `the trip “${name}”` : `“${name}”`;
  return title ? `“${title}”` : null;
}

/** Returns one message that names what the server did not save. */
export function describeRejections(rejections: readonly RejectedChange[]): string {
  const names = rejections.flatMap((rejection) => getRecordName(rejection) ?? []);
  const otherCount = names.length - MAX_NAMED_RECORD_COUNT;
  const deletionCount = rejections.length - names.length;

  const parts = names.slice(0, MAX_NAMED_RECORD_COUNT);
  if (otherCount > 0) parts.push(formatCount(otherCount, "other change"));
  if (deletionCount > 0) parts.push(formatCount(deletionCount, "deletion"));
  return `Affected: ${parts.join(", ")}. The trip may have been deleted on another device.`;
}

import { formatMoneyWithCode } from "@/shared/utils/formatMoney";
import { formatCount } from "@/shared/utils/text";

import type { RecordTypes } from "./entities";
import type { RejectedChange } from "./pullChanges";

const MAX_NAMED_RECORD_COUNT = 3;

function getRecordName({ entity, payload }: RejectedChange): string {
  const record: unknown = payload;
  switch (entity) {
    case "trip":
      return `the trip “${(record as RecordTypes[typeof entity]).name}”`;
    case "itineraryItem":
      return `“${(record as RecordTypes[typeof entity]).title}”`;
    case "packingItem":
      return `“${(record as RecordTypes[typeof entity]).name}”`;
    case "expense": {
      const { amount, currency } = record as RecordTypes[typeof entity];
      return `an expense of ${formatMoneyWithCode(amount, currency)}`;
    }
  }
}

/** Returns one message that names what the server did not save. */
export function describeRejections(rejections: readonly RejectedChange[]): string {
  const names = rejections.slice(0, MAX_NAMED_RECORD_COUNT).map(getRecordName).join(", ");
  const otherCount = rejections.length - MAX_NAMED_RECORD_COUNT;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, "other")}` : "";
  return `This affects ${names}${others}. The trip may have been deleted on another device.`;
}

import type { PackingItem } from "@/shared/sync/entities";
import type { CategoryOptions } from "@/shared/ui/CategoryChips";

export type PackingCategory = PackingItem["category"];

export const PACKING_CATEGORIES: CategoryOptions<PackingCategory> = {
  clothes: { label: "Clothes", icon: "shirt-outline" },
  toiletries: { label: "Toiletries", icon: "water-outline" },
  electronics: { label: "Electronics", icon: "flash-outline" },
  documents: { label: "Documents", icon: "document-text-outline" },
  gear: { label: "Gear", icon: "compass-outline" },
  other: { label: "Other", icon: "ellipsis-horizontal" },
};

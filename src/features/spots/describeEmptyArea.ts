import type { SpotCategory } from "@/shared/api/types";
import type { IconName } from "@/shared/ui/Icon";

const CATEGORY_NOUNS: Record<SpotCategory, string> = {
  food: "food spots",
  viewpoint: "viewpoints",
  stay: "stays",
  other: "other spots",
};

export type EmptyAreaDescription = { icon: IconName; title: string; message: string };

export function describeEmptyArea(
  category: SpotCategory | null,
  isOffline: boolean,
): EmptyAreaDescription {
  const noun = category === null ? "spots" : CATEGORY_NOUNS[category];
  if (isOffline) {
    return {
      icon: "cloud-offline-outline",
      title: `No ${noun} saved here`,
      message: "Spots you've seen while online stay on your phone. Reconnect to load this area.",
    };
  }
  return {
    icon: "compass-outline",
    title: `No ${noun} here yet`,
    message: "Know somewhere good? Tap Add to share it, or search for another place.",
  };
}

import type { ReactElement } from "react";
import type { Role } from "react-native";

import { estimateTextWidth } from "@/shared/theme/estimateTextWidth";
import { TEXT_STYLES, type TextVariant } from "@/shared/theme/typography";

import { Text } from "../Text";

type Props = { title: string; maxWidth: number; variants: TextVariant[]; role?: Role };

/** Uses the first of `variants` that fits on one line, or else two smaller lines. */
export function CoverTitle({ title, maxWidth, variants, role }: Props): ReactElement {
  const variant = variants.find(
    (candidate) => estimateTextWidth(title, "serif", TEXT_STYLES[candidate].fontSize) <= maxWidth,
  );
  return (
    <Text
      role={role}
      variant={variant ?? "sectionTitle"}
      color="coverText"
      numberOfLines={variant ? 1 : 2}
      maxFontScale={1}
    >
      {title}
    </Text>
  );
}

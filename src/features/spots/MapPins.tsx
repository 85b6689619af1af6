import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import type { Spot, SpotCategory } from "@/shared/api/types";
import { Icon, type IconName } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

const MAX_DISPLAYED_COUNT = 99;

type PinStyle = { className: string; icon: IconName };

const CATEGORY_PIN_STYLES: Record<SpotCategory, PinStyle> = {
  food: { className: "bg-accent", icon: "restaurant" },
  viewpoint: { className: "bg-success", icon: "telescope" },
  stay: { className: "bg-warning-fill", icon: "bed" },
  other: { className: "bg-text-muted", icon: "compass" },
};
const HIDDEN_PIN_STYLE: PinStyle = { className: "bg-border-strong", icon: "eye-off" };

export function SpotPin({ spot }: { spot: Spot }): ReactElement {
  const { className, icon } =
    spot.status === "hidden" ? HIDDEN_PIN_STYLE : CATEGORY_PIN_STYLES[spot.category];
  return (
    <Pin colorClassName={className} sizeClassName="h-9 w-9">
      <Icon name={icon} size={17} color="onAccent" />
    </Pin>
  );
}

export function ClusterPin({ spotCount }: { spotCount: number }): ReactElement {
  return (
    <Pin colorClassName="bg-primary" sizeClassName="h-9 w-9">
      <Text variant="secondaryStrong" color="onPrimary" maxFontScale={1}>
        {spotCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : spotCount}
      </Text>
    </Pin>
  );
}

export function DevicePositionPin(): ReactElement {
  return <Pin colorClassName="bg-primary" sizeClassName="h-[18px] w-[18px]" />;
}

type PinProps = { colorClassName: string; sizeClassName: string; children?: ReactNode };

/** A disc in a translucent ring. It has no shadow, because Android clips a marker to its bounds. */
function Pin({ colorClassName, sizeClassName, children }: PinProps): ReactElement {
  return (
    <View collapsable={false} className="h-11 w-11 items-center justify-center">
      <View className={clsx("absolute h-11 w-11 rounded-full opacity-20", colorClassName)} />
      <View
        className={clsx(
          "items-center justify-center rounded-full border-2 border-surface",
          colorClassName,
          sizeClassName,
        )}
      >
        {children}
      </View>
    </View>
  );
}

import type { ReactElement } from "react";

import { SignInAgainBanner } from "@/features/syncStatus/SignInAgainBanner";
import { hasErrorCode } from "@/shared/api/ApiError";
import type { LocationFailure } from "@/shared/device/DeviceServices";
import { useRuntime } from "@/shared/RuntimeContext";
import { Banner } from "@/shared/ui/Banner";

const LOCATION_MESSAGES: Record<LocationFailure, string> = {
  denied: "Enable location in settings",
  disabled: "Location is switched off. Turn it on, then try again.",
  unavailable: "Couldn't find your location. Try again outdoors.",
};

export function LocationBanner({ failure }: { failure: LocationFailure }): ReactElement {
  const { location } = useRuntime().services;
  const message = LOCATION_MESSAGES[failure];
  return (
    <Banner
      tone="warning"
      icon="locate-outline"
      message={message}
      action={failure === "denied" ? { label: "Open", onPress: location.openSettings } : undefined}
      className="mx-gutter"
    />
  );
}

export function MapFailureBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon="map-outline"
      message="The map couldn't load, so here's the list."
      className="mx-gutter"
    />
  );
}

type RefreshErrorBannerProps = { error: Error; onRetry: () => void };

export function RefreshErrorBanner({ error, onRetry }: RefreshErrorBannerProps): ReactElement {
  if (hasErrorCode(error, "invalid_session")) {
    return <SignInAgainBanner message="Sign in again to load new spots." className="mx-gutter" />;
  }
  return (
    <Banner
      message="Couldn't load spots."
      action={{ label: "Retry", onPress: onRetry }}
      className="mx-gutter"
    />
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";

import type { User } from "@/shared/api/types";
import { ListCard } from "@/shared/ui/Card";
import { CurrencySheet } from "@/shared/ui/form/CurrencySheet";
import { ListRow } from "@/shared/ui/ListRow";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";

import { DisplayNameSheet } from "./DisplayNameSheet";
import { useProfileRefresh, useUpdateProfile } from "./profileHooks";

export function ProfileSection({ user }: { user: User }): ReactElement {
  const openOverlay = useOpenOverlay();
  const { mutate, error, isPending, variables } = useUpdateProfile();
  useProfileRefresh();

  return (
    <View className="mb-3 gap-2">
      <ListCard>
        <ListRow
          icon="person-outline"
          title="Display name"
          value={user.displayName}
          accessory="chevron"
          onPress={() => openOverlay(<DisplayNameSheet displayName={user.displayName} />)}
        />
        <ListRow
          icon="cash-outline"
          title="Default currency"
          value={isPending ? "Saving…" : user.defaultCurrency}
          accessory="chevron"
          onPress={() =>
            openOverlay(
              <CurrencySheet
                selectedCode={user.defaultCurrency}
                onSelect={(defaultCurrency) => mutate({ defaultCurrency })}
              />,
            )
          }
        />
      </ListCard>
      {variables && (
        <RequestErrorBanner
          prefix={"Currency not saved\n"}
          error={error}
          onRetry={() => mutate(variables)}
        />
      )}
    </View>
  );
}

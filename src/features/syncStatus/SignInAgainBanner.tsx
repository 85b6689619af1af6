import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Banner } from "@/shared/ui/Banner";

export function SignInAgainBanner(props: { message: string; className: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      {...props}
      tone="warning"
      icon="key-outline"
      action={{ label: "Sign in", onPress: () => navigation.navigate("SignInAgain") }}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Linking, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER_WIDTH } from "@/shared/theme/layout";
import { ListCard } from "@/shared/ui/Card";
import type { IconName } from "@/shared/ui/Icon";
import { CloseButton } from "@/shared/ui/IconButton";
import { IconTile } from "@/shared/ui/IconTile";
import { ListRow } from "@/shared/ui/ListRow";
import { Screen } from "@/shared/ui/Screen";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { Text } from "@/shared/ui/Text";

const STATEMENTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "person-outline",
    title: "Your account",
    text: "Your email, display name and default currency, with either your Google account's ID or a scrambled form of your password.",
  },
  {
    icon: "trail-sign-outline",
    title: "Your trips",
    text: "Plans, packing lists and expenses are kept on this phone and on Daypack's server. Other travellers can't see them.",
  },
  {
    icon: "map-outline",
    title: "Spots you share",
    text: "Anyone signed in sees them with your display name, never your email. Your votes and reports are stored, but not shown as yours.",
  },
  {
    icon: "locate-outline",
    title: "Your location",
    text: "Used only when you tap Near me, to centre the map and load the spots around it. Daypack never stores it. The map itself comes from Apple or Google.",
  },
  {
    icon: "trash-outline",
    title: "Leaving",
    text: "Signing out clears this phone. Deleting your account removes everything but your spots. There are no adverts and no tracking.",
  },
];

const CREDITS = [
  { title: "GeoNames", subtitle: "Place data, CC BY 4.0", url: "https://www.geonames.org/" },
  {
    title: "Wikivoyage contributors",
    subtitle: "Place data, CC BY-SA 3.0",
    url: "https://en.wikivoyage.org/",
  },
  { title: "OurAirports", subtitle: "Airports, public domain", url: "https://ourairports.com/" },
  {
    title: "Natural Earth",
    subtitle: "Trip covers and places, public domain",
    url: "https://www.naturalearthdata.com/",
  },
  {
    title: "Daypack's place list",
    subtitle: "Filtered and merged from these, and shared under CC BY-SA 4.0",
    url: "https://creativecommons.org/licenses/by-sa/4.0/",
  },
];

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen title="Privacy" headerAccessory={<CloseButton onPress={navigation.goBack} />}>
      <ScrollView
        contentContainerStyle={{
          paddingHorizontal: GUTTER_WIDTH,
          paddingBottom: insets.bottom + 24,
        }}
      >
        <SectionLabel title="What Daypack stores" />
        <ListCard className="mb-3">
          {STATEMENTS.map(({ icon, title, text }) => (
            <View key={title} accessible className="flex-row gap-3 p-4">
              <IconTile name={icon} />
              <View className="flex-1 gap-0.5">
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="secondary" color="textMuted">
                  {text}
                </Text>
              </View>
            </View>
          ))}
        </ListCard>
        <SectionLabel title="Credits" />
        <ListCard>
          {CREDITS.map(({ url, ...credit }) => (
            <ListRow
              key={url}
              {...credit}
              accessory="chevron"
              onPress={() => Linking.openURL(url)}
            />
          ))}
        </ListCard>
      </ScrollView>
    </Screen>
  );
}

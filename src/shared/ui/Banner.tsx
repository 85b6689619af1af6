import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { MAX_NOTICE_FONT_SCALE } from "@/shared/theme/layout";

import { type Tone, TONE_BACKGROUND_CLASSES } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

type Props = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
};

export function Banner({
  message,
  tone = "danger",
  icon = "alert-circle",
  action,
  className,
}: Props): ReactElement {
  useAnnouncement(message);
  return (
    <View
      className={clsx(
        "min-h-control flex-row items-center rounded-input pl-4",
        TONE_BACKGROUND_CLASSES[tone],
        className,
      )}
    >
      <Icon name={icon} color={tone} />
      <Text
        maxFontScale={MAX_NOTICE_FONT_SCALE}
        role="alert"
        color={tone}
        className="flex-1 px-2.5 py-3"
      >
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="justify-center self-stretch pl-1 pr-4 active:opacity-60"
        >
          <Text
            maxFontScale={MAX_NOTICE_FONT_SCALE}
            variant="bodyStrong"
            color={tone}
            className="underline"
          >
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

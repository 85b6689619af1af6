import { type ReactElement, useRef } from "react";
import { Pressable, type TextInput as NativeTextInput, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FieldError } from "@/shared/ui/form/Field";
import { TextInput } from "@/shared/ui/form/TextInput";
import { Icon } from "@/shared/ui/Icon";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { useRetainedState } from "@/shared/ui/useRetainedState";
import { listKeys } from "@/shared/utils/collections";

import { PACKING_CATEGORIES, type PackingCategory } from "./packingCategories";
import { MAX_PACKING_NAME_LENGTH, packingNameSchema } from "./packingItemSchema";

type Props = {
  category: PackingCategory;
  onCategoryChange: (category: PackingCategory) => void;
  /** Resolves with whether the item was stored. */
  onAdd: (name: string) => Promise<boolean>;
};

/** Stays above the keyboard, and keeps it open for the next item. */
export function AddItemBar({ category, onCategoryChange, onAdd }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const inputRef = useRef<NativeTextInput>(null);
  const [text, setText] = useRetainedState("newItemName", "");
  const bottomInset = useSafeAreaInsets().bottom;
  // This value is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(-keyboardOffset.value, bottomInset),
  }));
  const { icon, label } = PACKING_CATEGORIES[category];

  const name = packingNameSchema.safeParse(text).data;
  // The message has no count, so that a screen reader does not repeat it for each character.
  const isTooLong = name === undefined && text.length > MAX_PACKING_NAME_LENGTH;
  const errorMessage = isTooLong ? `Keep it to ${MAX_PACKING_NAME_LENGTH} characters.` : undefined;

  async function submitItem(): Promise<void> {
    inputRef.current?.focus();
    if (name === undefined) return;
    setText("");
    if (!(await onAdd(name))) setText(text);
  }

  function openCategoryMenu(): void {
    const options = listKeys(PACKING_CATEGORIES).map((option) => ({
      title: PACKING_CATEGORIES[option].label,
      icon: PACKING_CATEGORIES[option].icon,
      accessory: option === category ? ("checkmark" as const) : undefined,
      onPress: () => onCategoryChange(option),
    }));
    openOverlay(<MenuSheet title="Add items to" options={options} />);
  }

  return (
    <View className="border-t border-border bg-surface">
      <View className="gap-1.5 px-gutter py-3">
        <FieldError message={errorMessage} />
        <View className="flex-row items-center gap-2">
          <View className="min-h-control flex-1 flex-row rounded-input border border-border-strong">
            <Pressable
              role="button"
              aria-label={`Category: ${label}`}
              onPress={openCategoryMenu}
              className="flex-row items-center gap-1.5 pl-3.5 pr-2.5 active:opacity-60"
            >
              <Icon name={icon} color="accent" />
              <Icon name="chevron-down" size={14} />
            </Pressable>
            <TextInput
              ref={inputRef}
              aria-label="Add an item"
              placeholder={`Add to ${label}`}
              value={text}
              onChangeText={setText}
              returnKeyType="next"
              blurOnSubmit={false}
              onSubmitEditing={submitItem}
              className="pr-3"
            />
          </View>
          <Pressable
            role="button"
            aria-label="Add item"
            onPress={submitItem}
            className="h-control w-control items-center justify-center rounded-full bg-primary active:opacity-70"
          >
            <Icon name="add" size={26} color="onPrimary" />
          </Pressable>
        </View>
      </View>
      <Animated.View style={spacerStyle} />
    </View>
  );
}

import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Button } from "../Button";

type Props = {
  onSave: () => void;
  isSaveDisabled: boolean;
  onDelete?: () => void;
  /** Further buttons, placed before Save. */
  children?: ReactNode;
};

export function FormButtons({ onSave, isSaveDisabled, onDelete, children }: Props): ReactElement {
  return (
    <View className="flex-row gap-3">
      {onDelete && (
        <Button variant="danger" icon="trash-outline" label="Delete" onPress={onDelete} />
      )}
      {children}
      <Button label="Save" onPress={onSave} isDisabled={isSaveDisabled} className="grow" />
    </View>
  );
}

import { type ReactElement, type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Leaves room for the error message below a focused field. */
const FOCUSED_FIELD_MARGIN = 44;

type Props = { children: ReactNode; footer?: ReactNode };

/** The body of a sheet or a form screen. The focused field and `footer` stay above the keyboard. */
export function ScrollBody({ children, footer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      {/* "layout" mode adds the keyboard's height to the content, which makes a sheet grow. */}
      <KeyboardAwareScrollView
        mode="layout"
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 px-gutter pb-4 pt-1">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ paddingBottom: insets.bottom }}
      >
        {footer && (
          <View
            className="gap-3 bg-background px-gutter pb-4 pt-2"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </>
  );
}

import { clsx } from "clsx";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useRef,
  useState,
} from "react";
import { Keyboard, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Leaves room for the error message below a focused field. */
const FOCUSED_FIELD_MARGIN = 44;

/** Scrolls a descendant of the enclosing `ScrollBody` to its top. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

type Props = { children: ReactNode; footer?: ReactNode };

/** The body of a sheet or a form screen. The focused field and `footer` stay above the keyboard. */
export function ScrollBody({ children, footer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const isScrollable = contentHeight > viewportHeight + 1;

  const scrollToView = useCallback((view: View) => {
    view.measureLayout(contentRef.current!, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }, []);

  // The library measures the focused field before a sheet has grown, so it must measure again.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollViewRef.current?.assureFocusedInputVisible(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <>
      {/* "layout" mode adds the keyboard's height to the content, which makes a sheet grow. */}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        mode="layout"
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View ref={contentRef} className="gap-4 px-gutter pb-4 pt-1">
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ paddingBottom: insets.bottom }}
      >
        {footer && (
          <View
            className={clsx(
              "gap-3 border-t bg-background px-gutter pb-4 pt-2.5",
              isScrollable ? "border-border" : "border-transparent",
            )}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardStickyView>
    </>
  );
}

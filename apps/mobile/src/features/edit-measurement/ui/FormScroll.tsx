import { size, space } from "@cubeslip/design-tokens";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type TextInput } from "react-native";

/** Room for a field's label above its input, and for its error below. */
const CLEARANCE = size.target;

interface Props {
  focusedInput: TextInput | null | undefined;
  children: ReactNode;
}

/** Keeps the focused field in view, also when the keyboard takes its room afterwards. */
export function FormScroll({ focusedInput, children }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offsetY = useRef(0);
  const [viewHeight, setViewHeight] = useState<number>();

  useEffect(() => {
    if (!content.current || viewHeight === undefined) return;
    focusedInput?.measureLayout(content.current, (_left, top, _width, height) => {
      const clearance = Math.min(CLEARANCE, (viewHeight - height) / 2);
      const least = top + height + clearance - viewHeight;
      const most = top - clearance;
      scroll.current?.scrollTo({ y: Math.min(Math.max(offsetY.current, least), most) });
    });
  }, [focusedInput, viewHeight]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offsetY.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.gutter, paddingTop: space.xs },
});

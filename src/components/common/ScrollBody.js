import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from './PullToRefresh';

const FIELD_CLEARANCE = 40;

/** The main action of a pushed screen, at its bottom and above the keyboard. */
export function Footer({ children, onLayout }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} onLayout={onLayout}>
      <View className="gap-2 bg-background px-4 py-3">{children}</View>
    </KeyboardStickyView>
  );
}

/** A screen's scrolling content, which keeps the focused field above the keyboard and `footer`. */
export function ScrollBody({ children, footer, onRefresh, className = 'gap-3 px-4' }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className={`grow pb-6 ${className}`}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </Footer>
      )}
    </>
  );
}

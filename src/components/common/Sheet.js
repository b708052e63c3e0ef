import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/common/useBackHandler';
import { useTheme } from '../../hooks/common/useTheme';
import { IconButton } from './IconButton';
import { InsideSheetContext } from './Input';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['90%'];

function Backdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
      <IconButton
        plain
        icon={X}
        tone="textSecondary"
        label={t('common.close')}
        onPress={onClose}
        className="-me-2"
      />
    </View>
  );
}

function PresentedSheet({ title, tall, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const header = <SheetHeader title={title} onClose={onClose} />;

  useEffect(() => {
    // The sheet moves only for a keyboard that one of its own inputs opened.
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);
  useBackHandler(useIsFocused(), onClose);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      stackBehavior="push"
      accessible={false}
      topInset={insets.top + 8}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundStyle={{
        backgroundColor: colors.card,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        borderRadius: 0,
      }}
      handleIndicatorStyle={{ backgroundColor: colors.textSecondary, width: 36 }}
    >
      <InsideSheetContext value>
        {tall ? (
          <View aria-modal className="flex-1 gap-3 px-4" style={{ paddingBottom: insets.bottom }}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View aria-modal className="gap-4 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
              {header}
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </InsideSheetContext>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as high as its content. A `tall` one has a fixed height, and its children
 * include their own bottom-sheet scrollable. Children are mounted only while it is visible.
 */
export function Sheet({ visible, ...props }) {
  return visible ? <PresentedSheet {...props} /> : null;
}

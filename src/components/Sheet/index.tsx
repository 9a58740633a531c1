import BottomSheet, {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {acceptTap} from 'components/Touchable/doubleTap';
import {t} from 'i18n';
import {colors, COLUMN_WIDTH, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props<Item> {
  title: string;
  /** Stays above the list. */
  header?: ReactNode;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  footer?: ReactElement;
  snapPoint?: `${number}%`;
  onClose(): void;
}

/**
 * A picker, open for as long as it is rendered. The modal around it hides the
 * screen behind from screen readers and takes Android's back button.
 */
export function Sheet<Item>({
  title,
  header,
  items,
  keyOf,
  renderItem,
  footer,
  snapPoint = '88%',
  onClose,
}: Props<Item>) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={styles.scrim}
        onAccessibilityEscape={onClose}>
        <GestureHandlerRootView style={styles.column}>
          <View
            // Takes a browser's first focus, which would scroll a sheet still sliding in.
            tabIndex={-1}
            style={styles.backdrop}
            onStartShouldSetResponder={() => true}
            onResponderRelease={event =>
              acceptTap(event, styles.backdrop) && onClose()
            }
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={[snapPoint]}
            topInset={insets.top}
            enableDynamicSizing={false}
            enablePanDownToClose
            onClose={onClose}
            backgroundComponent={null}
            handleComponent={null}
            style={styles.sheet}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <View style={layout.row}>
                <Text role="heading" face="title" style={layout.fill}>
                  {title}
                </Text>
                <IconButton
                  label={t('common.close')}
                  icon="close"
                  onPress={onClose}
                />
              </View>
              {header}
            </View>
            <BottomSheetFlatList
              data={items}
              keyExtractor={keyOf}
              renderItem={({item}: {item: Item}) => renderItem(item)}
              ListFooterComponent={footer}
              // By default it draws 21 screens, and each keystroke would redraw them.
              windowSize={5}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.list,
                {paddingBottom: insets.bottom + spacing.sm},
              ]}
            />
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', backgroundColor: colors.scrim},
  backdrop: {flex: 1, outlineStyle: 'solid', outlineWidth: 0},
  column: {flex: 1, width: '100%', maxWidth: COLUMN_WIDTH},
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.raised,
  },
  header: {gap: spacing.xxs, padding: spacing.sm},
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  list: {gap: 6, paddingHorizontal: spacing.sm},
});

import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {colors, glows, radii, spacing} from 'theme';
import {layout} from 'theme/layout';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export interface DialogProps {
  /** Names one of several steps, each of which starts at its top. */
  step?: string;
  title: string;
  message?: string;
  actions: DialogAction[];
  cancelLabel?: string;
  onCancel(): void;
  children?: ReactNode;
}

/**
 * Open for as long as it is rendered. To move on, change its props: iOS may
 * never show a modal that replaces another.
 */
export function Dialog({
  step,
  title,
  message,
  actions,
  cancelLabel = t('common.cancel'),
  onCancel,
  children,
}: DialogProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}>
      <SafeAreaView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={layout.fill}>
          <ScrollView
            key={step}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.centre}>
            <View style={styles.dialog} onAccessibilityEscape={onCancel}>
              <Text role="heading" face="title">
                {title}
              </Text>
              {message ? <Text color="muted">{message}</Text> : null}
              {children}
              <View style={layout.stack}>
                {actions.map(({label, isDestructive, onPress}) => (
                  <Chip
                    key={label}
                    label={label}
                    color={isDestructive ? 'redText' : 'gold'}
                    onPress={onPress}
                  />
                ))}
                <Chip label={cancelLabel} onPress={onCancel} />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.redLine,
    backgroundColor: colors.card,
    boxShadow: glows.soft,
  },
});

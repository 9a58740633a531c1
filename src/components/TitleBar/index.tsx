import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {colors, glows, radii, spacing} from 'theme';
import {useTitleFace} from 'theme/useTitleFace';

export interface TitleBarProps {
  title: string;
  onBack?(): void;
  /** A form is cancelled, not gone back from. */
  isForm?: boolean;
  actions?: ReactNode;
}

export function TitleBar({title, onBack, isForm, actions}: TitleBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && (
          <Touchable
            label={t(isForm ? 'common.cancel' : 'common.back')}
            onPress={onBack}
            style={styles.back}>
            <View style={styles.slant} />
            <Icon name={isForm ? 'close' : 'chevron-left'} size={24} />
          </Touchable>
        )}
      </View>
      <Text
        role="heading"
        face={useTitleFace(title)}
        numberOfLines={2}
        style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.redLine,
    backgroundColor: colors.sunken,
    boxShadow: glows.soft,
    zIndex: 1,
  },
  side: {flexGrow: 1, flexBasis: 0, minWidth: 60, flexDirection: 'row'},
  actions: {justifyContent: 'flex-end', minWidth: 'auto'},
  title: {flexShrink: 1, textAlign: 'center'},
  back: {width: 56, alignItems: 'center', justifyContent: 'center'},
  slant: {
    position: 'absolute',
    inset: spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.redLine,
    transform: [{skewX: '-16deg'}],
  },
});

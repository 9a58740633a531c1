import {useEffect, useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme';

interface Tab {
  label: string;
  icon: IconName;
  isOpen: boolean;
  onPress(): void;
}

// iOS has no trait for a tab, and knows a tab bar by another name.
const isIos = Platform.OS === 'ios';
const BAR_ROLE = isIos
  ? ({accessibilityRole: 'tabbar'} as const)
  : ({role: 'tablist'} as const);

function useIsKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', () =>
        setOpen(true),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setOpen(false),
      ),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isOpen;
}

export function TabBar({tabs}: {tabs: Tab[]}) {
  return useIsKeyboardOpen() ? null : (
    <View {...BAR_ROLE} style={styles.bar}>
      {tabs.map(({label, icon, isOpen, onPress}) => {
        const color = isOpen ? 'redText' : 'muted';
        return (
          <Touchable
            key={label}
            role={isIos ? 'button' : 'tab'}
            label={label}
            aria-selected={isOpen}
            style={styles.tab}
            onPress={onPress}>
            <Icon name={icon} color={color} size={24} />
            <Text face="gridLabel" color={color} numberOfLines={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.screen,
  },
  tab: {flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center'},
});

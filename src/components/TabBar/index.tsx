import {memo, useEffect, useState} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme';

interface Tab {
  name: string;
  label: string;
  icon: IconName;
}

interface Props {
  tabs: readonly Tab[];
  openName: string;
  onTab(name: string): void;
}

type ButtonProps = Tab & Pick<Props, 'onTab'> & {isOpen: boolean};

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

const TabButton = memo(({name, label, icon, isOpen, onTab}: ButtonProps) => {
  const color = isOpen ? 'redText' : 'muted';
  return (
    <Touchable
      role={isIos ? 'button' : 'tab'}
      label={label}
      aria-selected={isOpen}
      style={styles.tab}
      onPress={() => onTab(name)}>
      <Icon name={icon} color={color} size={24} />
      <Text face="gridLabel" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({tabs, openName, onTab}: Props) {
  return useIsKeyboardOpen() ? null : (
    <View {...BAR_ROLE} style={styles.bar}>
      {tabs.map(tab => (
        <TabButton
          key={tab.name}
          {...tab}
          isOpen={tab.name === openName}
          onTab={onTab}
        />
      ))}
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

import {StyleSheet, View} from 'react-native';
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

export function TabBar({tabs}: {tabs: Tab[]}) {
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(({label, icon, isOpen, onPress}) => {
        const color = isOpen ? 'redText' : 'muted';
        return (
          <Touchable
            key={label}
            role="tab"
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

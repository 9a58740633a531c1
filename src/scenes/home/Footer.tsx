import {StyleSheet, View} from 'react-native';
import {KeepScoreButton} from 'features/matches/KeepScoreButton';
import {LogMatchButton} from 'features/matches/LogMatchButton';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

export function Footer() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.buttons}>
      <KeepScoreButton
        onPress={() =>
          navigation.navigate('MatchForm', {prefilled: {view: 'setUp'}})
        }
      />
      <View style={layout.fill}>
        <LogMatchButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({buttons: {flexDirection: 'row', gap: 6}});

import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {
  RefusalMessage,
  useRefusalText,
} from 'scenes/match-draft/RefusalMessage';
import {styles} from './styles';

/** Lies over the panels until the next tap, so that no control moves. */
export function RefusalNotice() {
  const text = useRefusalText();
  return (
    text && (
      <View style={styles.notice}>
        <Banner tone="red">
          <RefusalMessage />
        </Banner>
      </View>
    )
  );
}

import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Text} from 'components/Text';

/** Small print that overlaps its control. Android lets a touch through a View, not a Text. */
export function Hint({text, style}: {text: string; style: ViewStyle}) {
  return (
    <View style={[styles.untouchable, style]}>
      <Text face="caption" color="muted">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({untouchable: {pointerEvents: 'none'}});

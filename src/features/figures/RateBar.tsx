import {StyleSheet, View} from 'react-native';
import {Meter} from 'components/Meter';
import {Text} from 'components/Text';
import {winRate, type WinLoss} from 'core/stats/rates';
import {winRateText, wonLostText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';

interface Props {
  name: string;
  results: WinLoss;
  /** How the wins and losses are written, if not with a dash. */
  record?: string;
}

/** A win rate. Its parent speaks it. */
export const RateBar = ({
  name,
  results,
  record = wonLostText(results),
}: Props) => (
  <View style={layout.fill}>
    <View style={layout.spread}>
      <Text style={layout.shrink}>{name}</Text>
      <Text face="caption" color="muted" style={styles.rate}>
        <Text face="label">{winRateText(results)}</Text>
        {`  ${record}`}
      </Text>
    </View>
    <Meter percent={winRate(results) ?? 0} />
  </View>
);

const styles = StyleSheet.create({rate: {marginLeft: 'auto'}});

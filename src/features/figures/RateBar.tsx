import {View} from 'react-native';
import {Meter} from 'components/Meter';
import {Text} from 'components/Text';
import {winRate, type WinLoss} from 'core/stats/rates';
import {winRateText, wonLostText} from 'i18n/describeMatch';
import {layout} from 'theme/layout';

export const rateLabel = (name: string, results: WinLoss) =>
  `${name}: ${winRateText(results)}, ${wonLostText(results)}`;

/** A win rate. Its parent speaks it. */
export const RateBar = ({name, results}: {name: string; results: WinLoss}) => (
  <View style={layout.fill}>
    <View style={layout.row}>
      <Text style={layout.fill}>{name}</Text>
      <Text face="label">{winRateText(results)}</Text>
      <Text face="caption" color="muted">
        {wonLostText(results)}
      </Text>
    </View>
    <Meter percent={winRate(results) ?? 0} />
  </View>
);

import {ActivityIndicator, View} from 'react-native';
import {Meter} from 'components/Meter';
import {t} from 'i18n';
import {colors} from 'theme';
import {layout} from 'theme/layout';

/** The spinner is the phone's own, so it turns even through one long step. */
export const Progress = ({share}: {share: number}) => (
  <View
    accessible
    role="progressbar"
    aria-label={t('settings.working')}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(share * 100)}
    style={layout.row}>
    <ActivityIndicator aria-hidden color={colors.gold} />
    <View style={layout.fill}>
      <Meter percent={share * 100} />
    </View>
  </View>
);

import {ActivityIndicator} from 'react-native';
import {colors} from 'theme';
import {layout} from 'theme/layout';

/** Fills the screen while there is nothing else to show. */
export const Spinner = ({label}: {label: string}) => (
  <ActivityIndicator
    aria-label={label}
    color={colors.gold}
    size="large"
    style={layout.fill}
  />
);

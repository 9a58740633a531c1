import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {t} from 'i18n';
import {layout} from 'theme/layout';
import {styles} from './styles';

/** How much the player wants to record. It is remembered. */
export function BoardSwitch({name}: {name: 'notesBreaks' | 'countsPoints'}) {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.preferences[name]);
  return (
    <Touchable
      role="switch"
      label={t(`board.${name}`)}
      aria-checked={isOn}
      style={styles.switch}
      onPress={() => dispatch(saveChoices({[name]: !isOn}))}>
      <Icon
        name={isOn ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={18}
      />
      <Text face="keyLabel" style={layout.shrink}>
        {t(`board.${name}`)}
      </Text>
    </Touchable>
  );
}

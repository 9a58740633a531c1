import {View} from 'react-native';
import {Chip} from 'components/Chip';
import type {IconName} from 'components/Icon';
import {layout} from 'theme/layout';

interface Props {
  texts: string[];
  icon: IconName;
  onChoose(text: string): void;
}

/** Earlier answers, beneath the field that they fill. */
export const Suggestions = ({texts, icon, onChoose}: Props) =>
  texts.length > 0 && (
    <View style={layout.wrap}>
      {texts.map(text => (
        <Chip
          key={text}
          label={text}
          icon={icon}
          color="muted"
          onPress={() => onChoose(text)}
        />
      ))}
    </View>
  );

import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {layout} from 'theme/layout';

interface Props {
  texts: string[];
  onChoose(text: string): void;
}

/** Earlier answers, beneath the field that they fill. */
export const Suggestions = ({texts, onChoose}: Props) =>
  texts.length > 0 && (
    <View style={layout.wrap}>
      {texts.map(text => (
        <Chip
          key={text}
          label={text}
          color="muted"
          onPress={() => onChoose(text)}
        />
      ))}
    </View>
  );

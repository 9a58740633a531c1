import {View} from 'react-native';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {t} from 'i18n';
import {fieldProps} from 'scenes/shared/EntryForm/fieldProps';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import type {SectionProps} from './sectionProps';

const TARGET_WIDTH = 130;

/** Sits above the scores, so the one-tap results appear right beneath it. */
export function HandicapTargets({form}: Pick<SectionProps, 'form'>) {
  const flexBasis = TARGET_WIDTH * useTextScale();
  return (
    <View style={layout.wrap}>
      {(['myTarget', 'oppTarget'] as const).map(target => (
        <View key={target} style={[layout.grow, {flexBasis}]}>
          <Field
            {...NUMBER_INPUT}
            {...fieldProps(form, target)}
            label={t(`form.${target}`)}
          />
        </View>
      ))}
    </View>
  );
}

import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Dialog} from 'components/Dialog';
import {t} from 'i18n';
import {layout} from 'theme/layout';

interface Props {
  step: number;
  hasUnsavedScore: boolean;
  onGoTo(step: number): void;
}

/** Leaves a drill without saving, and asks first if that drops a typed score. */
export function StepButtons({step, hasUnsavedScore, onGoTo}: Props) {
  const [asked, setAsked] = useState<number | null>(null);
  const onLeaveFor = hasUnsavedScore ? setAsked : onGoTo;
  return (
    <View style={layout.wrap}>
      <Chip
        label={t('practice.previous')}
        icon="skip-previous"
        disabled={step === 0}
        onPress={() => onLeaveFor(step - 1)}
      />
      <Chip
        label={t('practice.skip')}
        icon="skip-next"
        onPress={() => onLeaveFor(step + 1)}
      />
      {asked !== null && (
        <Dialog
          title={t('practice.dropScoreTitle')}
          message={t('common.discardMessage')}
          actions={[
            {
              label: t('common.discard'),
              isDestructive: true,
              onPress: () => onGoTo(asked),
            },
          ]}
          cancelLabel={t('common.keepEditing')}
          onCancel={() => setAsked(null)}
        />
      )}
    </View>
  );
}

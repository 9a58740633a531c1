import {dequal} from 'dequal';
import get from 'lodash/get';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {
  COPIES,
  hasChoice,
  TEXTS,
  type Copy,
  type Difference,
} from 'core/backup/settle';
import type {Career} from 'core/career/lists';
import {t} from 'i18n';
import {fieldName, recordName, valueText} from 'i18n/describeDifference';
import {layout} from 'theme/layout';

interface Props {
  difference: Difference;
  /** As it will be after the restore. */
  career: Career;
  choice: Copy | undefined;
  onChoose(choice: Copy | undefined): void;
}

/** Both values of each field that differs, with a tick on what will be kept. */
export function DifferenceCard({
  difference,
  career,
  onChoose,
  ...props
}: Props) {
  const choice = hasChoice(difference) ? props.choice : undefined;
  const {list, own, kept, fields, later, texts, isJoin} = difference;
  const isKept = (field: string, copy: Copy) =>
    (texts === 'fit' && !choice && field === TEXTS[list]?.field) ||
    dequal(get(kept, field), get(difference[copy], field));
  const selected = choice ?? (texts === 'same' ? later : undefined);
  return (
    <Card>
      <Text face="strong">
        {`${t(`backup.${list}Kind`)}: ${recordName(list, own, career)}`}
      </Text>
      {isJoin && (
        <Message
          tone="warning"
          text={t('backup.joinsWith', {
            name: recordName(list, difference.incoming, career),
          })}
        />
      )}
      {fields.map(field => (
        <Section key={field} title={fieldName(field)}>
          {COPIES.map(copy => {
            const text = `${t(`backup.${copy}${isJoin ? 'Joined' : 'Value'}`)}: ${valueText(difference, field, copy, career)}`;
            const stays = isKept(field, copy);
            return (
              <View
                key={copy}
                accessible
                role="group"
                aria-label={stays ? t('backup.kept', {text}) : text}
                style={layout.row}>
                <Icon
                  name={stays ? 'check' : 'minus'}
                  color={stays ? 'green' : 'muted'}
                  size={18}
                />
                <Text color={stays ? 'text' : 'muted'} style={layout.fill}>
                  {text}
                </Text>
              </View>
            );
          })}
        </Section>
      ))}
      {texts === 'tooLong' && (
        <Message tone="warning" text={t('backup.tooLongTogether')} />
      )}
      {fields.some(
        field =>
          field !== TEXTS[list]?.field && !isKept(field, choice ?? later),
      ) && <Message tone="info" text={t('backup.keptAnyway')} />}
      {hasChoice(difference) && (
        <View style={layout.wrap}>
          {texts === 'fit' && (
            <Chip
              label={t('backup.bothChoice')}
              isSelected={!choice}
              onPress={() => onChoose(undefined)}
            />
          )}
          {COPIES.map(copy => (
            <Chip
              key={copy}
              label={t(`backup.${copy}Choice`)}
              isSelected={copy === selected}
              onPress={() => onChoose(copy)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

import {useState} from 'react';
import {Chip} from 'components/Chip';
import {Input, NAME_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {searchRivals} from 'core/rivals/search';
import {rivalChoice, type OpponentChoice} from 'core/entry/opponentChoice';
import {MAX_NAME_LENGTH} from 'core/input/checks';
import {cleanLine} from 'core/input/text';
import {findByName, type Opponent} from 'core/rivals/opponent';
import {t} from 'i18n';
import {rivalLabel} from 'i18n/describeMatch';

interface Props {
  rivals: readonly Opponent[];
  onChoose(choice: OpponentChoice): void;
  onClose(): void;
}

export function OpponentSheet({rivals, onChoose, onClose}: Props) {
  const [query, setQuery] = useState('');
  const name = cleanLine(query);
  const found = searchRivals(rivals, query);
  const namesake = findByName([found], name);
  const onAdd = () => onChoose({kind: 'rival', id: null, name});
  const onEnter = () => {
    if (namesake) {
      onChoose(rivalChoice(namesake));
    } else if (name !== '' && found.length === 0) {
      onAdd();
    }
  };

  return (
    <Sheet
      title={t('form.opponent')}
      header={
        <>
          <Input
            {...NAME_INPUT}
            limit={MAX_NAME_LENGTH}
            label={t('form.findRival')}
            placeholder={t('form.findRival')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={onEnter}
          />
          {name !== '' && !namesake && (
            <Chip
              label={t('form.addNamed', {name})}
              icon="plus"
              color="gold"
              onPress={onAdd}
            />
          )}
          {name === '' && rivals.length === 0 && (
            <Message tone="info" text={t('form.noRivalsYet')} />
          )}
        </>
      }
      items={found}
      keyOf={rival => rival.id}
      renderItem={rival => (
        <Row
          title={rivalLabel(rival.name)}
          onPress={() => onChoose(rivalChoice(rival))}
        />
      )}
      footer={
        <Chip
          label={t('match.unknownOpponent')}
          onPress={() => onChoose({kind: 'unknown'})}
        />
      }
      onClose={onClose}
    />
  );
}

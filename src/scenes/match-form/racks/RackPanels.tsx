import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import {
  RACK_FIELDS,
  readRack,
  type RackEntry,
  type RackField,
} from 'core/entry/rackEntry';
import type {Problems} from 'core/input/problems';
import {winnerOf} from 'core/matches/breaks';
import type {DisciplineRules} from 'core/matches/disciplines';
import {SIDES} from 'core/matches/match';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {rowPlace} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {RunChips} from '../RunChips';
import {styles} from './styles';
import type {RackActions} from './useRacks';

const FIELD_WIDTH = 62;
const MOST_LABEL_SCALE = 1.3;

export interface RackProps {
  index: number;
  rack: RackEntry;
  rules: DisciplineRules;
  actions: RackActions;
}

export const RunPanel = ({index, rack, rules, actions}: RackProps) => (
  <Revealed>
    <View style={styles.panel}>
      <RunChips
        rules={rules}
        chosen={readRack(rack).highRun}
        onChoose={run => actions.onPickRun(index, run)}
      />
    </View>
  </Revealed>
);

function Outcome({index, rack, rules, actions}: RackProps) {
  const winner = winnerOf(rack);
  return (
    <View style={layout.wrap}>
      {rules.rowUnit !== 'inning' &&
        SIDES.map(side => (
          <Chip
            key={side}
            label={t(`racks.${side}Won`, {row: rowPlace(rules, index)})}
            fill={side === 'me' ? 'green' : 'red'}
            isSelected={side === winner}
            onPress={() =>
              actions.onWinner(index, side === winner ? null : side)
            }
          />
        ))}
      {!rules.tracksBreaks && (
        <Chip
          isQuiet
          label={t('board.breakAndRun')}
          icon="star-outline"
          isSelected={rack.breakAndRun}
          onPress={() => actions.onStar(index, !rack.breakAndRun)}
        />
      )}
    </View>
  );
}

export function RackFields({
  index,
  rack,
  rules,
  actions,
  problems,
}: RackProps & {problems: Problems}) {
  const width = FIELD_WIDTH * Math.min(useTextScale(), MOST_LABEL_SCALE);
  const nameOf = (field: RackField) =>
    t(field === 'highRun' ? `racks.${rules.runWord}Highest` : `racks.${field}`);
  return (
    <Revealed>
      <View style={styles.panel}>
        <View style={layout.wrap}>
          {RACK_FIELDS.map(field => (
            <View key={field} style={[styles.field, {width}]}>
              <Text face="gridLabel" color="muted" style={layout.centeredText}>
                {nameOf(field)}
              </Text>
              <Input
                {...NUMBER_INPUT}
                label={nameOf(field)}
                placeholder="0"
                face="cell"
                value={rack[field]}
                isInvalid={Boolean(problems[field])}
                onChangeText={text => actions.onType(index, field, text)}
                style={styles.fieldInput}
              />
            </View>
          ))}
        </View>
        {RACK_FIELDS.map(field => (
          <Message key={field} text={describeProblem(problems[field])} />
        ))}
        <Outcome index={index} rack={rack} rules={rules} actions={actions} />
        <Chip
          label={t('racks.remove', {row: rowPlace(rules, index)})}
          icon="trash-can-outline"
          color="muted"
          onPress={() => actions.onRemove(index)}
        />
      </View>
    </Revealed>
  );
}

import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {PLAY_FIELDS, type RowField} from 'core/entry/rowEntry';
import type {Row} from 'core/matches/rows';
import {SIDES} from 'core/matches/sides';
import {t} from 'i18n';
import {rowPlace} from 'i18n/describeRacks';
import {RackChoices, starAction} from 'scenes/match-draft/RowChoices';
import {styles as shared} from 'scenes/match-draft/styles';
import {useOpenDraft} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {useTextScale} from 'theme/textScale';
import {RowInput, type TypedRowProps} from './RowInput';
import {styles} from './styles';

const FIELD_WIDTH = 62;
const MOST_LABEL_SCALE = 1.3;

type CountField = Exclude<RowField, 'points' | 'runs'>;

/** A frame's breaks are on its line, and how an inning ended gives its safety or foul. */
function fieldsOf(row: Row): readonly CountField[] {
  if (row.kind === 'frame') {
    return PLAY_FIELDS.map(field =>
      field === 'highRun' ? 'opponentRun' : field,
    );
  }
  return row.kind === 'inning' && row.end ? [] : PLAY_FIELDS;
}

/** All of a row that its line has no room for. */
export function RowFields(props: TypedRowProps & {onRemoved(): void}) {
  const {index, row, rules, entered} = props;
  const {act} = useOpenDraft();
  const width = FIELD_WIDTH * Math.min(useTextScale(), MOST_LABEL_SCALE);
  const place = {row: rowPlace(rules, index)};
  return (
    <View style={shared.fields}>
      <View style={layout.wrap}>
        {fieldsOf(row).map(field => (
          <View key={field} style={[styles.field, {width}]}>
            <Text face="gridLabel" color="muted" style={layout.centeredText}>
              {t(`racks.${field}`)}
            </Text>
            <RowInput
              of={props}
              field={field}
              label={t(`racks.${field}`)}
              placeholder={String(
                field === 'highRun' && !entered.highRun ? row.highRun : 0,
              )}
              style={styles.fieldInput}
            />
          </View>
        ))}
      </View>
      <View style={layout.wrap}>
        {row.kind !== 'inning' &&
          SIDES.map(side => (
            <Chip
              key={side}
              label={t(`racks.${side}Won`, place)}
              fill={side === 'me' ? 'green' : 'red'}
              isSelected={side === row.winner}
              onPress={() =>
                act({
                  kind: 'winner',
                  index,
                  side: side === row.winner ? null : side,
                })
              }
            />
          ))}
        {row.kind !== 'rack' && (
          <Chip
            isQuiet
            label={t('finishes.me_breakAndRun')}
            icon="star-outline"
            isSelected={row.breakAndRun}
            onPress={() => act(starAction(index, row))}
          />
        )}
      </View>
      {row.kind === 'rack' && <RackChoices {...props} row={row} />}
      <Chip
        label={t('racks.remove', place)}
        icon="trash-can-outline"
        color="muted"
        onPress={() => {
          props.onRemoved();
          act({kind: 'removeRow', index});
        }}
      />
    </View>
  );
}

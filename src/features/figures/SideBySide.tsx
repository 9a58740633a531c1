import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {SIDES, type BySide} from 'core/matches/sides';
import {t} from 'i18n';
import {colors, spacing} from 'theme';
import {layout} from 'theme/layout';

export interface Comparison {
  title: string;
  /** Each is spoken as "name: value unit, detail". A null value was not recorded. */
  figures: BySide<{
    name: string;
    value: string | null;
    unit?: string;
    detail?: string;
  }>;
}

interface Props {
  title: string;
  columns: BySide<string>;
  lines: Comparison[];
}

/** The player's figures beside the opponents'. A line that neither has is left out. */
export function SideBySide({title, columns, lines}: Props) {
  const shown = lines.filter(
    ({figures}) => figures.me.value ?? figures.opponent.value,
  );
  return (
    shown.length > 0 && (
      <Card>
        <View style={layout.row}>
          <Text role="heading" face="label" style={layout.grow}>
            {title}
          </Text>
          {SIDES.map(side => (
            <Text
              key={side}
              aria-hidden
              face="gridLabel"
              color="muted"
              style={[styles.column, side === 'me' && layout.shrink]}>
              {columns[side]}
            </Text>
          ))}
        </View>
        {shown.map(line => (
          <View key={line.title} style={[layout.row, styles.line]}>
            <View aria-hidden style={layout.fill}>
              <Text>{line.title}</Text>
              {line.figures.me.unit && (
                <Text face="caption" color="muted">
                  {line.figures.me.unit}
                </Text>
              )}
            </View>
            {SIDES.map(side => {
              const {name, value, unit, detail} = line.figures[side];
              const text = value ?? t('common.notRecorded');
              return (
                <View
                  key={side}
                  accessible
                  role="group"
                  aria-label={`${name}: ${text}${unit ? ` ${unit}` : ''}${value && detail ? `, ${detail}` : ''}`}
                  style={styles.cell}>
                  <Text face="cell" color={side === 'me' ? 'text' : 'muted'}>
                    {text}
                  </Text>
                  {value && detail && (
                    <Text face="keyLabel" color="muted" style={styles.detail}>
                      {detail}
                    </Text>
                  )}
                </View>
              );
            })}
          </View>
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  line: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  cell: {width: '26%', alignItems: 'flex-end'},
  column: {width: '26%', textAlign: 'right'},
  detail: {textAlign: 'right', fontWeight: '400'},
});

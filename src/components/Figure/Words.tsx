import {StyleSheet} from 'react-native';
import {Text} from 'components/Text';
import {layout} from 'theme/layout';

const LONGEST_NUMERAL = {narrow: 5, roomy: 6};

interface Props {
  label: string;
  shown: string;
  detail?: string | null;
  note?: string;
  /** A third of a small phone, where a wrapped label would push its value down. */
  isNarrow: boolean;
}

export const TileWords = ({label, shown, detail, isNarrow}: Props) => (
  <>
    <Text face={isNarrow ? 'gridLabel' : 'caption'} color="muted">
      {label}
    </Text>
    <Text
      face={
        shown.length > LONGEST_NUMERAL[isNarrow ? 'narrow' : 'roomy']
          ? 'title'
          : 'figure'
      }>
      {shown}
    </Text>
    {detail ? (
      <Text face="caption" color="muted">
        {detail}
      </Text>
    ) : null}
  </>
);

export const HeroWords = ({label, shown, detail, note}: Props) => (
  <>
    <Text face="label">{label}</Text>
    <Text face="hero" color="gold">
      {shown}
    </Text>
    {detail ? (
      <Text face="label" style={layout.centeredText}>
        {detail}
      </Text>
    ) : null}
    {note ? (
      <Text face="caption" color="muted" style={layout.centeredText}>
        {note}
      </Text>
    ) : null}
  </>
);

export const LineWords = ({label, shown, detail}: Props) => (
  <>
    <Text color="muted">{label}</Text>
    <Text face="label" style={layout.shrink}>
      {detail ? `${shown} · ${detail}` : shown}
    </Text>
  </>
);

export const RuledWords = ({label, shown, detail}: Props) => (
  <>
    <Text style={layout.fill}>{label}</Text>
    <Text face="cell" style={styles.value}>
      {shown}
    </Text>
    {detail ? (
      <Text face="caption" color="muted" style={styles.beneath}>
        {detail}
      </Text>
    ) : null}
  </>
);

const styles = StyleSheet.create({
  value: {maxWidth: '50%', textAlign: 'right'},
  beneath: {width: '100%'},
});

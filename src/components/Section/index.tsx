import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  title: string;
  /** A few words on the title's line. */
  note?: ReactNode;
  children?: ReactNode;
}

/** A heading and what follows it. The parent's gap spaces them. */
export function Section({title, note, children}: Props) {
  const heading = (
    <Text face="eyebrow" color="muted" style={!note && styles.heading}>
      {title}
    </Text>
  );
  return (
    <>
      {note ? (
        <View style={[layout.row, styles.heading]}>
          {heading}
          {note}
        </View>
      ) : (
        heading
      )}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: spacing.xxs, marginBottom: -2},
});

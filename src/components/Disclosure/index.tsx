import {StyleSheet} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {spacing} from 'theme';
import {layout} from 'theme/layout';

interface Props {
  title: string;
  summary?: string;
  isOpen: boolean;
  onToggle(): void;
}

/** The heading of a part that opens and closes. */
export function Disclosure({title, summary, isOpen, onToggle}: Props) {
  return (
    <Touchable
      label={summary ? `${title}, ${summary}` : title}
      aria-expanded={isOpen}
      onPress={onToggle}
      style={[layout.row, styles.heading]}>
      <Text face="caption" color="muted" style={layout.fill}>
        <Text face="label">{title}</Text>
        {summary ? `  ${summary}` : null}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.xs},
});

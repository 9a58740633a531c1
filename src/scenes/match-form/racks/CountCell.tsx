import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {styles} from './styles';

interface Props extends TouchableProps {
  count: number;
  caption: string;
  /** Tells apart two cells of one caption, and stands for it beside a count. */
  icon?: IconName;
}

/** Carries its own heading, so that it reads as a button wherever it scrolls to. */
export function CountCell({
  count,
  caption,
  icon,
  label,
  style,
  ...rest
}: Props) {
  const hasCount = count > 0;
  return (
    <Touchable
      repeats
      label={hasCount ? `${label}: ${count}` : label}
      style={[styles.cell, style]}
      {...rest}>
      {!(icon && hasCount) && (
        <Text
          face="disc"
          color="muted"
          numberOfLines={1}
          style={styles.caption}>
          {caption}
        </Text>
      )}
      {icon && <Icon name={icon} color="muted" size={16} />}
      {hasCount && <Text face="cell">{count}</Text>}
    </Touchable>
  );
}

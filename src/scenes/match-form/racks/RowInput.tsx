import {
  Input,
  NUMBER_INPUT,
  NUMBERS_INPUT,
  type InputProps,
} from 'components/Input';
import type {RowEntry, RowField} from 'core/entry/rowEntry';
import {fieldTexts} from 'core/entry/rows';
import {checkRowOnce} from 'core/matches/checkRow';
import type {RowProps} from 'scenes/match-draft/RowChoices';
import {useOpenDraft} from 'scenes/match-draft/useDraft';

export interface TypedRowProps extends RowProps {
  entered: RowEntry;
}

interface Props extends Pick<InputProps, 'label' | 'placeholder' | 'style'> {
  of: TypedRowProps;
  field: RowField;
}

export function RowInput({of: {index, row, entered}, field, ...input}: Props) {
  const {act} = useOpenDraft();
  const value = fieldTexts(entered, row)[field];
  return (
    <Input
      {...(field === 'points' || field === 'runs'
        ? NUMBERS_INPUT
        : NUMBER_INPUT)}
      {...input}
      face={value === '' ? 'gridLabel' : 'cell'}
      value={value}
      isInvalid={Boolean(checkRowOnce(row)[field])}
      onChangeText={text => act({kind: 'typeInRow', index, field, text})}
    />
  );
}

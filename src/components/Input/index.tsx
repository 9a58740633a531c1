import {useContext, useEffect, useRef, useState} from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import {RevealContext} from 'components/ScrollArea/useReveal';
import {colors, MIN_TARGET, radii, spacing} from 'theme';
import {typography, type Typeface} from 'theme/typography';
import {FocusOnTap} from './FocusOnTap';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** The most characters that make a valid value. It takes a few more, so that the error can show. */
  limit: number;
  isInvalid?: boolean;
  face?: Typeface;
}

export const NUMBER_INPUT = {
  limit: 10,
  inputMode: 'numeric',
  returnKeyType: 'done',
  selectTextOnFocus: true,
} as const;

/** Several numbers. The iPhone's number pad has no key to part them with. */
export const NUMBERS_INPUT = {
  limit: 400,
  keyboardType:
    Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation',
  returnKeyType: 'done',
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

export const NAME_INPUT = {
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'done',
} as const;

const SLACK = 20;

export function Input({
  label,
  limit,
  onChangeText,
  isInvalid,
  face = 'prose',
  style,
  ...rest
}: InputProps) {
  const ref = useRef<TextInput>(null);
  const revealer = useContext(RevealContext);
  const [isFocused, setFocused] = useState(false);
  // A note that opens for typing has the cursor after its last word.
  const [firstCursor, setFirstCursor] = useState(
    rest.autoFocus && rest.multiline
      ? {start: rest.value?.length ?? 0, end: rest.value?.length ?? 0}
      : undefined,
  );
  useEffect(() => {
    if (isFocused) {
      setFirstCursor(undefined);
      revealer?.keepInView(ref.current);
      return () => revealer?.keepInView(null);
    }
  }, [isFocused, revealer]);

  const most = limit + SLACK;
  // `maxLength` counts an emoji as two, so it only keeps a huge paste out.
  const onType = (text: string) =>
    onChangeText?.([...text.slice(0, 2 * most)].slice(0, most).join(''));

  const draw = (fit: InputProps['style']) => (
    <TextInput
      maxLength={2 * most}
      onChangeText={onType}
      ref={ref}
      aria-label={label}
      aria-invalid={isInvalid || undefined}
      autoComplete="off"
      keyboardAppearance="dark"
      maxFontSizeMultiplier={typography[face].maxScale}
      placeholderTextColor={colors.muted}
      selectionColor={colors.redText}
      selection={firstCursor}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[
        styles.input,
        typography[face].style,
        rest.multiline && styles.multiline,
        style,
        fit,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
      {...rest}
    />
  );
  return rest.selectTextOnFocus ? (
    <FocusOnTap
      isFocused={isFocused}
      inputStyle={style}
      onTap={() => ref.current?.focus()}>
      {draw}
    </FocusOnTap>
  ) : (
    draw(null)
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
    color: colors.text,
    // The border shows focus; a browser's own ring would hide an error's red.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 72, textAlignVertical: 'top'},
  focused: {borderColor: colors.text},
  invalid: {borderWidth: 2, borderColor: colors.redText},
});

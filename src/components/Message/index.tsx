import {useContext, useEffect, useRef} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {RevealContext} from 'components/ScrollArea/useReveal';
import {Text} from 'components/Text';
import {layout} from 'theme/layout';

const TONES = {
  error: {icon: 'alert-circle-outline', color: 'redText'},
  warning: {icon: 'alert-outline', color: 'gold'},
  success: {icon: 'check-circle-outline', color: 'green'},
  info: {icon: 'information-outline', color: 'muted'},
} as const;

export interface MessageProps {
  text: string | null | undefined;
  hint?: string;
  tone?: keyof typeof TONES;
  /** The answer to a tap, which is spoken as it appears. iOS has no live regions. */
  isOutcome?: boolean;
}

/** A line beside a field or action; nothing when there is no text. */
export function Message({text, hint, tone = 'error', isOutcome}: MessageProps) {
  const ref = useRef<View>(null);
  const errors = useContext(RevealContext)?.errors;
  useEffect(() => {
    const view = ref.current;
    if (view && text && tone === 'error') {
      errors?.set(view, text);
      return () => {
        errors?.delete(view);
      };
    }
  }, [errors, text, tone]);

  useEffect(() => {
    if (isOutcome && text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [isOutcome, text]);

  if (!text) {
    return null;
  }
  const {icon, color} = TONES[tone];
  return (
    <View
      ref={ref}
      accessible
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live={tone === 'error' || isOutcome ? undefined : 'polite'}
      style={styles.message}>
      <Icon name={icon} color={color} size={18} />
      <View style={layout.fill}>
        <Text color={color}>{text}</Text>
        {hint ? <Text color="muted">{hint}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {width: '100%', flexDirection: 'row', gap: 6},
});

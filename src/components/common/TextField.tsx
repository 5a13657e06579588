import { useState, type ComponentType, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { getTextLength } from '../../domain/text';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/ThemeContext';
import { typography } from '../../theme/typography';
import { FieldError } from './FieldError';
import { ThemedText } from './ThemedText';

/** The fraction of the limit from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The limit in code points. Longer text is reported and never cut. */
  lengthLimit: number;
  error?: string;
  /** A sheet passes `BottomSheetTextInput`, so that it moves above the keyboard. */
  Input?: ComponentType<TextInputProps>;
}

/** A field for one paragraph: it grows with its text, and the return key closes the keyboard. */
export const TextField = ({
  label,
  value,
  lengthLimit,
  error,
  Input = TextInput,
  ...inputProps
}: Props): ReactNode => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const length = getTextLength(value);
  const hasCounter = length >= lengthLimit * COUNTER_THRESHOLD;

  return (
    <View style={styles.field}>
      <Input
        {...inputProps}
        aria-label={label}
        value={value}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
      />
      {(error !== undefined || hasCounter) && (
        <View style={styles.footer}>
          <FieldError message={error} />
          {hasCounter && (
            <ThemedText
              variant="caption"
              color={length > lengthLimit ? 'destructive' : 'textMuted'}
              style={styles.counter}
            >
              {`${length}/${lengthLimit}`}
            </ThemedText>
          )}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  input: {
    ...typography.body,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.destructive },
  footer: { flexDirection: 'row', gap: spacing.md },
  counter: { marginLeft: 'auto', flexShrink: 0 },
}));

import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { typography, type TextVariant } from '../../theme/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const ThemedText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: Props): ReactNode => {
  const colors = useColors();
  return (
    <Text
      // The platforms also scale their largest styles less than body text.
      maxFontSizeMultiplier={variant === 'display' ? 1.5 : undefined}
      {...textProps}
      style={[
        typography[variant],
        styles.text,
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

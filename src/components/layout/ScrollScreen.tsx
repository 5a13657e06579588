import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { ScreenFrame, useContentStyle } from './ScreenFrame';

/** The room between a focused field and the keyboard, for its message and its button. */
const KEYBOARD_CLEARANCE = sizes.button * 2 + spacing.lg;

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Stays above the home bar and the keyboard. At large text sizes it scrolls with the content. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

export const ScrollScreen = ({ header, children, footer, scrollRef }: Props): ReactNode => {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isFooterFixed = footer !== undefined && !isLargeText;
  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, isFooterFixed && styles.aboveFooter]}
      >
        {children}
        {!isFooterFixed && footer}
      </KeyboardAwareScrollView>
      {isFooterFixed && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
};

const useStyles = createThemedStyles((colors) => ({
  aboveFooter: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.edge,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));

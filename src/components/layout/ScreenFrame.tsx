import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

/** The background of a screen, clear of the status bar. */
export const ScreenFrame = ({ children }: PropsWithChildren): ReactNode => {
  const insets = useSafeAreaInsets();
  return <View style={[useStyles().frame, { paddingTop: insets.top }]}>{children}</View>;
};

/** Returns the style of scrolling content, which ends clear of the tab bar and the home bar. */
export const useContentStyle = (): ViewStyle => {
  const insets = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.edge,
    paddingBottom: insets.bottom + spacing.edge + (isInTab ? sizes.tabBar : 0),
  };
};

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
}));

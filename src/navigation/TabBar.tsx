import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { ThemedText } from '../components/common/ThemedText';
import { Touchable } from '../components/common/Touchable';
import { radii, shadows, sizes, spacing } from '../theme/metrics';
import { createThemedStyles, useColors, useThemeName } from '../theme/ThemeContext';
import type { TabRoutes } from './types';

const TAB_ICONS = {
  Home: 'home',
  Insights: 'stats-chart',
  Awards: 'ribbon',
  Settings: 'settings',
} as const;
/** iOS has no accessibility trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_HEIGHT = 64;
const CENTER_BUTTON_SIZE = 60;
/** Five labels share the width of the screen, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.25;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const themeName = useThemeName();

  const renderTab = (name: keyof TabRoutes): ReactNode => {
    const route = state.routes.find((candidate) => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'accent' : 'textMuted';
    const selectTab = (): void => {
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(name);
    };
    return (
      <Touchable
        role={TAB_ROLE}
        label={t(`tabs.${name}`)}
        aria-selected={isSelected}
        onPress={selectTab}
        style={styles.item}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          color={color}
          size={24}
        />
        <ThemedText variant="tab" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {t(`tabs.${name}`)}
        </ThemedText>
      </Touchable>
    );
  };

  // The host is as tall as the raised button, because Android ignores touches outside a parent.
  return (
    <View style={[styles.host, { paddingBottom: insets.bottom }]}>
      <View style={[styles.bar, { height: BAR_HEIGHT + insets.bottom }]}>
        <BlurView intensity={40} tint={themeName} style={styles.blur}>
          <View style={styles.tint} />
        </BlurView>
      </View>
      {renderTab('Home')}
      {renderTab('Insights')}
      <Touchable
        label={t('tabs.Craving')}
        accessibilityHint={t('craving.buttonHint')}
        onPress={() => navigation.navigate('Craving')}
        style={[styles.item, styles.centerItem]}
      >
        <LinearGradient
          colors={[colors.cravingStart, colors.cravingEnd]}
          style={styles.centerButton}
        >
          <Icon name="leaf" color="onCraving" size={26} />
        </LinearGradient>
        <ThemedText variant="tab" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {t('tabs.Craving')}
        </ThemedText>
      </Touchable>
      {renderTab('Awards')}
      {renderTab('Settings')}
    </View>
  );
};

const TOP_CORNERS = { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet };

const useStyles = createThemedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.xs,
    pointerEvents: 'box-none',
  },
  bar: {
    ...TOP_CORNERS,
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    boxShadow: shadows.tabBar,
  },
  blur: { ...TOP_CORNERS, flex: 1, overflow: 'hidden' },
  tint: {
    ...TOP_CORNERS,
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTranslucent,
  },
  item: {
    flex: 1,
    minHeight: BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingBottom: 10,
  },
  centerItem: { minHeight: sizes.tabBar },
  centerButton: {
    width: CENTER_BUTTON_SIZE,
    height: CENTER_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    boxShadow: shadows.glow,
  },
}));

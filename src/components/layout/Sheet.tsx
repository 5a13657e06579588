import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHEET_ANIMATION_MS, useSheet } from '../../context/SheetContext';
import { useTapCooldown } from '../../context/TapCooldownContext';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

const SCRIM_OPACITY = 0.6;
const ANIMATION_CONFIG = { duration: SHEET_ANIMATION_MS };

interface Props {
  title: string;
  /** A line above the title. */
  eyebrow?: string;
  children: ReactNode;
  /** Intercepts every way of dismissing the sheet, which then cannot be dragged down. */
  onDismissRequest?: () => void;
  /** False for content with a vertical gesture of its own. It must not change while mounted. */
  isDraggable?: boolean;
}

/** The frame of every sheet. Present it with `usePresentSheet`. */
export const Sheet = ({
  title,
  eyebrow,
  children,
  onDismissRequest,
  isDraggable = true,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isClosing, close } = useSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const runOutsideCooldown = useTapCooldown();
  const animatedIndex = useSharedValue(-1);
  const requestDismissal = onDismissRequest ?? close;

  const handleBackPress = useEffectEvent(() => {
    if (!isClosing) requestDismissal();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  useEffect(() => {
    if (isClosing) sheetRef.current?.forceClose();
  }, [isClosing]);

  // The keyboard shrinks the sheet without scrolling it, and a sheet's field and button come last.
  const revealField = (): void => {
    if (Keyboard.isVisible()) scrollRef.current?.scrollToEnd();
  };

  const handleKeyboardShown = useEffectEvent(revealField);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, SCRIM_OPACITY], 'clamp'),
  }));

  return (
    <View
      style={StyleSheet.absoluteFill}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={requestDismissal}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} aria-hidden>
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={() => runOutsideCooldown(requestDismissal)}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // The default merges the whole sheet into one accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!onDismissRequest}
        enableContentPanningGesture={isDraggable}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.sm}
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
        onClose={close}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealField}
          onContentSizeChange={revealField}
        >
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <View style={styles.titles}>
                {eyebrow && (
                  <ThemedText variant="caption" color="textMuted">
                    {eyebrow}
                  </ThemedText>
                )}
                <ThemedText variant="title" role="heading">
                  {title}
                </ThemedText>
              </View>
              <IconButton
                label={t('common.close')}
                icon="close"
                color="textMuted"
                isPlain
                onPress={requestDismissal}
              />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
};

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.edge, paddingTop: spacing.sm },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginTop: -spacing.xs,
  },
  titles: { flex: 1 },
}));

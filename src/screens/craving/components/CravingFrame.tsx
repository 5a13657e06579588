import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/common/IconButton';
import { ThemedText } from '../../../components/common/ThemedText';
import { sizes, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

interface Props {
  title: string;
  children: ReactNode;
}

export const CravingFrame = ({ title, children }: Props): ReactNode => {
  const { t } = useTranslation();
  const { background, cravingGlow } = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <LinearGradient
      colors={[background, cravingGlow, background]}
      style={[styles.frame, { paddingTop: insets.top }]}
    >
      <View style={styles.header}>
        <IconButton label={t('common.close')} icon="close" onPress={() => navigation.goBack()} />
        <ThemedText
          variant="caption"
          color="textMuted"
          numberOfLines={2}
          isCentered
          style={styles.title}
        >
          {title}
        </ThemedText>
      </View>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.edge }]}
      >
        {children}
      </ScrollView>
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginRight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
  },
});

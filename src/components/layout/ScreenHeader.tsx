import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

interface Props {
  title: string;
  action?: ReactNode;
}

/** The header of a pushed screen. */
export const ScreenHeader = ({ title, action }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton label={t('common.back')} icon="arrow-back" onPress={() => navigation.goBack()} />
      <ThemedText
        variant="title"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </ThemedText>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});

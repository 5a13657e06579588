import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePresentSheet } from '../../context/SheetContext';
import type { JournalEntry } from '../../domain/schemas';
import { spacing } from '../../theme/metrics';
import { useCardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { JournalLineSheet } from './JournalLineSheet';

interface Props {
  entry: JournalEntry;
  caption: string;
}

export const JournalLine = memo(function JournalLine({ entry, caption }: Props): ReactNode {
  const { t } = useTranslation();
  const presentSheet = usePresentSheet();
  return (
    <Touchable
      label={`${caption}: ${entry.text}`}
      accessibilityHint={t('journal.editTitle')}
      onPress={() => presentSheet(<JournalLineSheet entry={entry} />)}
      style={[useCardStyles().card, styles.line]}
    >
      <View style={styles.header}>
        <ThemedText variant="caption" color="textMuted">
          {caption}
        </ThemedText>
        <Icon name="create-outline" color="textMuted" size={16} />
      </View>
      <ThemedText>{entry.text}</ThemedText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { gap: spacing.xxs, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SummaryReport } from '../../components/vow/SummaryReport';
import { useVowRecord } from '../../context/AppContext';

import { useOpenVowForm } from '../../hooks/useOpenVowForm';
import { useVowStatus } from '../../hooks/useVowStatus';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';

export const VowSummaryScreen = ({
  navigation,
  route,
}: StackScreenProps<'VowSummary'>): ReactNode => {
  const { t } = useTranslation();

  const openVowForm = useOpenVowForm();
  const { vowId } = route.params;
  const record = useVowRecord(vowId);
  const hasEnded = useVowStatus(vowId) === 'ended';

  useEffect(() => {
    // Clearing the last day's answer on its own evening makes the vow active again.
    if (!hasEnded) navigation.popToTop();
  }, [hasEnded, navigation]);

  if (!record) return null;
  return (
    <ScrollScreen
      footer={
        <View style={styles.actions}>
          <Button
            label={t('summary.repeat')}
            variant="outlined"
            style={styles.action}
            onPress={() => openVowForm({ sourceVowId: vowId })}
          />
          <Button
            label={t('common.done')}
            style={styles.action}
            onPress={() => navigation.goBack()}
          />
        </View>
      }
    >
      <SummaryReport record={record} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../../../components/common/ThemedText';
import { useCompanionMessage } from '../../../hooks/useCompanionMessage';
import { spacing } from '../../../theme/metrics';

const LONG_REASON_LENGTH = 90;

interface Props {
  /** An empty reason is replaced by a companion message. */
  reason: string;
}

export const CravingReason = ({ reason }: Props): ReactNode => {
  const { t } = useTranslation();
  const message = useCompanionMessage('craving');
  return (
    <View accessible style={styles.reason}>
      {reason !== '' && (
        <ThemedText variant="section" color="textMuted" isCentered>
          {t('craving.reason')}
        </ThemedText>
      )}
      <ThemedText variant={reason.length > LONG_REASON_LENGTH ? 'message' : 'quote'} isCentered>
        {reason || message}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  reason: { gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getVowTitle } from '../../application/vowText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Section } from '../../components/common/Section';
import { ThemedText } from '../../components/common/ThemedText';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SummaryReport } from '../../components/vow/SummaryReport';
import { useVowRecord } from '../../context/AppContext';
import { useDeleteVow } from '../../hooks/useDeleteVow';
import { useOpenVowForm } from '../../hooks/useOpenVowForm';
import { useVowStatus } from '../../hooks/useVowStatus';
import type { StackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { ComplicationRow } from './components/ComplicationRow';
import { VowJournal } from './components/VowJournal';
import { VowProgress } from './components/VowProgress';

/** The width of the header without its title, and the average width of a title character. */
const HEADER_CONTROLS_WIDTH = 204;
const TITLE_CHARACTER_WIDTH = 11.5;

export const VowDetailScreen = ({
  navigation,
  route,
}: StackScreenProps<'VowDetail'>): ReactNode => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { vowId } = route.params;
  const record = useVowRecord(vowId);
  const status = useVowStatus(vowId);
  const confirmDeletion = useDeleteVow();
  const openVowForm = useOpenVowForm();
  // The record is gone for the moment between a deletion and the screen closing.
  if (!record || !status) return null;

  const { vow } = record;
  const title = getVowTitle(vow);
  const fitsHeader =
    title.length * TITLE_CHARACTER_WIDTH * fontScale <= width - HEADER_CONTROLS_WIDTH;
  const headerActions = (
    <View style={styles.actions}>
      {status === 'active' && (
        <IconButton
          label={t('tabs.Craving')}
          hint={t('craving.buttonHint')}
          icon="leaf"
          color="onCraving"
          fill="cravingEnd"
          onPress={() => navigation.navigate('Craving', { vowId })}
        />
      )}
      {status === 'ended' ? (
        <IconButton
          label={t('deleteVow.action')}
          icon="trash-outline"
          onPress={() => confirmDeletion(vow)}
        />
      ) : (
        <IconButton
          label={t('vowForm.editTitle')}
          icon="create-outline"
          onPress={() => navigation.navigate('EditVow', { vowId })}
        />
      )}
    </View>
  );
  const headerTitle = fitsHeader ? title : t('vowDetail.genericTitle');

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={status === 'ended' ? t('summary.title') : headerTitle}
          action={headerActions}
        />
      }
    >
      {status !== 'ended' && !fitsHeader && (
        <ThemedText variant="title" role="heading">
          {title}
        </ThemedText>
      )}
      {status === 'ended' ? (
        <SummaryReport record={record} />
      ) : (
        <VowProgress record={record} isScheduled={status === 'scheduled'} />
      )}
      {status === 'ended' && (
        <Button
          label={t('summary.repeat')}
          icon="refresh"
          onPress={() => openVowForm({ sourceVowId: vowId })}
        />
      )}
      {vow.reason !== '' && (
        <Section title={t('craving.reason')}>
          <Card>
            <ThemedText variant="message">{vow.reason}</ThemedText>
          </Card>
        </Section>
      )}
      <VowJournal record={record} status={status} />
      {status !== 'ended' && <ComplicationRow vow={vow} />}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import { ChoiceGroup } from '../../../components/common/ChoiceGroup';
import { Section } from '../../../components/common/Section';
import { TextField } from '../../../components/common/TextField';
import { TOPIC_ICONS } from '../../../components/vow/topicIcons';
import { TOPICS } from '../../../domain/schemas';
import { MAX_REASON_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/text';
import { spacing } from '../../../theme/metrics';
import type { VowFormState } from '../hooks/useVowForm';

interface Props {
  form: VowFormState;
}

export const TopicFields = ({ form: { draft, updateDraft, getFieldError } }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('vowForm.topic')}>
        <Card style={styles.card}>
          <ChoiceGroup
            label={t('vowForm.topic')}
            appearance="chips"
            choices={TOPICS.map((value) => ({
              value,
              label: t(`topics.${value}`),
              icon: TOPIC_ICONS[value],
            }))}
            selectedValue={draft.topic}
            onSelect={(topic) => updateDraft({ topic })}
          />
        </Card>
      </Section>
      {draft.topic === 'custom' && (
        <Section title={t('vowForm.title')}>
          <TextField
            label={t('vowForm.title')}
            placeholder={t('vowForm.titlePlaceholder')}
            autoFocus={draft.customTitle === ''}
            lengthLimit={MAX_TITLE_LENGTH}
            value={draft.customTitle}
            error={getFieldError('customTitle')}
            onChangeText={(customTitle) => updateDraft({ customTitle })}
          />
        </Section>
      )}
      <Section title={t('vowForm.reason')} footnote={t('vowForm.reasonNote')}>
        <TextField
          label={t('vowForm.reason')}
          placeholder={t('vowForm.reasonPlaceholder')}
          lengthLimit={MAX_REASON_LENGTH}
          value={draft.reason}
          error={getFieldError('reason')}
          onChangeText={(reason) => updateDraft({ reason })}
        />
      </Section>
    </>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});

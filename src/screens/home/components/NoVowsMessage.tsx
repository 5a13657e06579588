import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { EmptyMessage } from '../../../components/common/EmptyMessage';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { TOPIC_ICONS } from '../../../components/vow/topicIcons';
import { TOPICS } from '../../../domain/schemas';
import { useOpenVowForm } from '../../../hooks/useOpenVowForm';
import { spacing } from '../../../theme/metrics';

interface Props {
  hasFinishedVows: boolean;
}

export const NoVowsMessage = ({ hasFinishedVows }: Props): ReactNode => {
  const { t } = useTranslation();
  const openVowForm = useOpenVowForm();
  const variant = hasFinishedVows ? 'noneRunning' : 'empty';
  return (
    <View style={styles.message}>
      <EmptyMessage
        icon="flame-outline"
        title={t(`home.${variant}.title`)}
        body={t(`home.${variant}.body`)}
      >
        <Button label={t('home.create')} icon="add" onPress={() => openVowForm()} />
      </EmptyMessage>
      {!hasFinishedVows && (
        <Section title={t('home.ideas')}>
          <RowGroup>
            {TOPICS.filter((topic) => topic !== 'custom').map((topic) => (
              <ListRow
                key={topic}
                icon={TOPIC_ICONS[topic]}
                label={t(`vowTitles.${topic}`)}
                onPress={() => openVowForm({ topic })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { gap: spacing.md, marginTop: spacing.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useImport } from '../../components/backup/useImport';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { RowGroup } from '../../components/common/RowGroup';
import { CompanionPortrait } from '../../components/companion/CompanionPortrait';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { StackScreenProps } from '../../navigation/types';
import { StepHeader } from './components/StepHeader';

export const WelcomeScreen = ({ navigation }: StackScreenProps<'Welcome'>): ReactNode => {
  const { t } = useTranslation();
  const startImport = useImport();
  return (
    <ScrollScreen
      header={<StepHeader stepNumber={1} />}
      footer={
        <Button
          label={t('onboarding.understand')}
          onPress={() => navigation.navigate('ChooseCharacter')}
        />
      }
    >
      <CompanionPortrait
        stage="bonfire"
        face="happy"
        title={t('common.appName')}
        message={t('onboarding.tagline')}
      />
      <Notice icon="medkit-outline" title={t('disclaimer.title')} body={t('disclaimer.body')} />
      <RowGroup>
        <ListRow
          icon="moon-outline"
          label={t('onboarding.oneQuestion')}
          description={t('onboarding.oneQuestionNote')}
        />
        <ListRow
          icon="lock-closed-outline"
          label={t('onboarding.private')}
          description={t('onboarding.privateNote')}
        />
      </RowGroup>
      <Button label={t('onboarding.importBackup')} variant="plain" onPress={startImport} />
    </ScrollScreen>
  );
};

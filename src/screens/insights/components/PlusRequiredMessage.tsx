import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { EmptyMessage } from '../../../components/common/EmptyMessage';

interface Props {
  feature: 'history' | 'journal';
}

/** Shows if Plus is refunded while a paid screen is open. */
export const PlusRequiredMessage = ({ feature }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon="lock-closed-outline"
      title={t('errors.plusRequired')}
      body={t(`plusFeatures.${feature}.description`)}
    >
      <Button label={t('settings.upgrade')} onPress={() => navigation.navigate('Upgrade')} />
    </EmptyMessage>
  );
};

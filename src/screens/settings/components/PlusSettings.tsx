import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useActions, useHasPlus } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useBusyAction } from '../../../hooks/useBusyAction';
import { useColors } from '../../../theme/ThemeContext';

export const PlusSettings = (): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const { restorePlus } = useActions();
  const showToast = useShowToast();
  const hasPlus = useHasPlus();

  const [restore, isRestoring] = useBusyAction(async () => {
    const restored = await restorePlus();
    if (restored.ok) return showToast({ tone: 'success', message: t('upgrade.restored') });
    const { title, body } = t(`upgrade.failures.${restored.error}`, { returnObjects: true });
    showToast({ tone: 'info', message: `${title}. ${body}` });
  });

  return (
    <Section title={t('upgrade.title')}>
      <RowGroup>
        <ListRow
          icon={hasPlus ? 'checkmark-circle' : 'sparkles-outline'}
          label={t(hasPlus ? 'upgrade.activeTitle' : 'settings.upgrade')}
          description={hasPlus ? undefined : t('upgrade.oneTime')}
          onPress={() => navigation.navigate('Upgrade')}
        />
        {!hasPlus && (
          <ListRow
            icon="refresh-outline"
            label={t(isRestoring ? 'upgrade.restoring' : 'upgrade.restore')}
            accessory={isRestoring && <ActivityIndicator color={colors.primary} />}
            onPress={restore}
          />
        )}
      </RowGroup>
    </Section>
  );
};

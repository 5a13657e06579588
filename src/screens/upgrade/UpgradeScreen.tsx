import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ThemedText } from '../../components/common/ThemedText';
import { CompanionHero } from '../../components/companion/CompanionHero';
import { CompanionPortrait } from '../../components/companion/CompanionPortrait';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useHasPlus } from '../../context/AppContext';
import { FREE_VOW_LIMIT } from '../../domain/settings';
import { useCompanionMessage } from '../../hooks/useCompanionMessage';
import type { StackScreenProps } from '../../navigation/types';
import { CheckoutControls } from './components/CheckoutControls';

const FEATURES = [
  { key: 'vows', icon: 'flame-outline' },
  { key: 'journal', icon: 'book-outline' },
  { key: 'weekdays', icon: 'bar-chart-outline' },
  { key: 'history', icon: 'calendar-outline' },
  { key: 'checkin', icon: 'time-outline' },
  { key: 'looks', icon: 'color-palette-outline' },
] as const;

export const UpgradeScreen = ({ navigation, route }: StackScreenProps<'Upgrade'>): ReactNode => {
  const { t } = useTranslation();
  const hasPlus = useHasPlus();
  const thanksMessage = useCompanionMessage('plus');
  const pitch = route.params?.isAtVowLimit
    ? t('upgrade.limitPitch', { limit: FREE_VOW_LIMIT })
    : t('upgrade.pitch');

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('upgrade.title')} />}
      footer={
        hasPlus ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <CheckoutControls />
        )
      }
    >
      {hasPlus ? (
        <CompanionPortrait
          stage="beacon"
          face="happy"
          title={t('upgrade.activeTitle')}
          message={thanksMessage}
        />
      ) : (
        <CompanionHero stage="beacon" look="blue" message={pitch} />
      )}
      <RowGroup>
        {FEATURES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            label={t(`plusFeatures.${key}.name`)}
            description={t(`plusFeatures.${key}.description`)}
            accessory={hasPlus && <Icon name="checkmark-circle" />}
          />
        ))}
      </RowGroup>
      {!hasPlus && (
        <ThemedText variant="caption" color="textMuted" isCentered>
          {t('upgrade.freeNote')}
        </ThemedText>
      )}
    </ScrollScreen>
  );
};

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsAtVowLimit } from '../../../application/selectors';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { CompanionHero } from '../../../components/companion/CompanionHero';
import { TabHeader } from '../../../components/layout/TabHeader';
import { PermissionBanner } from '../../../components/settings/PermissionBanner';
import { useStoreState, useToday } from '../../../context/AppContext';
import { useFormats } from '../../../context/FormatsContext';
import { useOpenVowForm } from '../../../hooks/useOpenVowForm';
import { radii, spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';
import { getDayPeriod, selectHeroContent } from '../logic/homeGreeting';

const CreateButton = (): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  const isAtLimit = useStoreState(selectIsAtVowLimit);
  const openVowForm = useOpenVowForm();
  return (
    <View>
      <IconButton
        label={t('home.create')}
        hint={isAtLimit ? t('home.limitHint') : undefined}
        icon="add"
        color={isAtLimit ? 'outline' : 'primary'}
        onPress={() => openVowForm()}
      />
      {isAtLimit && (
        <View style={[styles.lock, { backgroundColor: colors.held }]}>
          <Icon name="lock-closed" color="onHeld" size={11} />
        </View>
      )}
    </View>
  );
};

interface Props {
  /** False while the empty state shows its own Create button. */
  hasCreateButton: boolean;
}

export const HomeHeader = ({ hasCreateButton }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatLongDate } = useFormats();
  const navigation = useNavigation();
  const dayPeriod = useStoreState((state) => getDayPeriod(state.now.time));
  const unreadableCount = useStoreState((state) => state.unreadableRecords.length);
  return (
    <View style={styles.header}>
      <TabHeader
        eyebrow={formatLongDate(useToday())}
        title={t(`home.greetings.${dayPeriod}`)}
        action={hasCreateButton && <CreateButton />}
      />
      <CompanionHero {...useStoreState(selectHeroContent)} />
      <PermissionBanner />
      {unreadableCount > 0 && (
        <Notice
          icon="warning-outline"
          isError
          title={t('home.unreadableTitle', { count: unreadableCount })}
          body={t('home.unreadableBody')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  lock: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: spacing.xs,
    borderRadius: radii.round,
    pointerEvents: 'none',
  },
});

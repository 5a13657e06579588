import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPlus } from '../../context/AppContext';
import { Badge } from './Badge';
import { ListRow } from './ListRow';

/** A row for a paid feature. Without Plus it has a badge and opens Upgrade. */
export const PlusRow = (props: ComponentProps<typeof ListRow>): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useHasPlus()) return <ListRow {...props} />;
  return (
    <ListRow
      icon={props.icon}
      label={props.label}
      description={props.description}
      onPress={() => navigation.navigate('Upgrade')}
      accessory={<Badge icon="lock-closed" label={t('common.plus')} />}
      requirement={t('common.needsPlus')}
    />
  );
};

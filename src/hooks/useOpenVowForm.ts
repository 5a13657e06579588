import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { selectIsAtVowLimit } from '../application/selectors';
import { useDependencies } from '../context/AppContext';
import { useShowToast } from '../context/ToastContext';
import { PLUS_VOW_LIMIT } from '../domain/settings';
import type { RootStackParamList } from '../navigation/types';

/** Returns a function that opens the form for a new vow, or what explains the vow limit. */
export const useOpenVowForm = (): ((params?: RootStackParamList['CreateVow']) => void) => {
  const { t } = useTranslation();
  const { store } = useDependencies();
  const navigation = useNavigation();
  const showToast = useShowToast();

  return (params) => {
    const state = store.getState();
    if (!selectIsAtVowLimit(state)) navigation.navigate('CreateVow', params);
    else if (!state.settings.plus) navigation.navigate('Upgrade', { isAtVowLimit: true });
    else showToast({ tone: 'info', message: t('home.plusLimit', { limit: PLUS_VOW_LIMIT }) });
  };
};

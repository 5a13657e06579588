import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getVowTitle } from '../application/vowText';
import { useActions } from '../context/AppContext';
import { useReportFailure, useShowToast } from '../context/ToastContext';
import type { Vow } from '../domain/schemas';
import { useConfirm } from './useConfirm';

/** Returns a function that asks for confirmation, deletes the vow and returns to the tabs. */
export const useDeleteVow = (): ((vow: Vow, onDeleted?: () => void) => void) => {
  const { t } = useTranslation();
  const { deleteVow } = useActions();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportFailure = useReportFailure();
  const showToast = useShowToast();

  return (vow, onDeleted) =>
    confirm({
      eyebrow: getVowTitle(vow),
      title: t('deleteVow.title'),
      body: t('deleteVow.body'),
      confirmLabel: t('common.delete'),
      onConfirm: async () => {
        if (!(await reportFailure(deleteVow(vow.id)))) return;
        onDeleted?.();
        navigation.dispatch(StackActions.popToTop());
        showToast({ tone: 'success', message: t('deleteVow.done') });
      },
    });
};

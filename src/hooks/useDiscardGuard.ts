import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirm';

/**
 * Asks before the screen closes while `hasChanges` is true. The returned function lifts the guard,
 * for navigation that follows a successful save.
 */
export const useDiscardGuard = (hasChanges: boolean): (() => void) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLifted = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLifted.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return () => {
    isLifted.current = true;
  };
};

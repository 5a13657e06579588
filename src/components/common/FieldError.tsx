import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ThemedText } from './ThemedText';

interface Props {
  message: string | undefined;
}

export const FieldError = ({ message }: Props): ReactNode => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <ThemedText variant="caption" color="destructive" role="alert">
      {message}
    </ThemedText>
  );
};

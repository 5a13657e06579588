import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme/metrics';
import { Card, useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  isError?: boolean;
  /** Reads the notice aloud when it appears. */
  isAnnounced?: boolean;
  onPress?: () => void;
}

export const Notice = ({ icon, title, body, isError, isAnnounced, onPress }: Props): ReactNode => {
  const { card } = useCardStyles();
  const isLargeText = useIsLargeText();
  useEffect(() => {
    if (isAnnounced) AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
  }, [isAnnounced, title, body]);

  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={isError ? 'destructive' : 'accent'} size={24} />}
      <View style={styles.text}>
        <ThemedText variant="label">{title}</ThemedText>
        <ThemedText variant="caption" color="textMuted">
          {body}
        </ThemedText>
      </View>
      {onPress && <Icon name="chevron-forward" color="textMuted" size={16} />}
    </>
  );

  return onPress ? (
    <Touchable
      label={title}
      accessibilityHint={body}
      onPress={onPress}
      style={[card, styles.notice]}
    >
      {content}
    </Touchable>
  ) : (
    <Card accessible style={styles.notice}>
      {content}
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getVowTitle } from '../../application/vowText';
import type { VowRecord } from '../../domain/schemas';
import { spacing } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { useCardStyles } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { VowHeading } from './VowHeading';

interface Props {
  record: VowRecord;
  subtitle: string;
  badge?: string;
  onPress: () => void;
}

/** A vow as one pressable card. */
export const VowRow = ({ record, subtitle, badge, onPress }: Props): ReactNode => (
  <Touchable
    label={[getVowTitle(record.vow), subtitle, badge].filter(Boolean).join(', ')}
    onPress={onPress}
    style={[useCardStyles().card, styles.row]}
  >
    <VowHeading
      record={record}
      subtitle={subtitle}
      accessory={
        badge ? (
          <Badge label={badge} />
        ) : (
          <Icon name="chevron-forward" color="textMuted" size={16} />
        )
      }
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});

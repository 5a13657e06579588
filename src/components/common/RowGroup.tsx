import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export const RowGroup = ({ children }: PropsWithChildren): ReactNode => {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles((colors) => ({
  group: { padding: 0, gap: 0 },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
    opacity: 0.6,
  },
}));

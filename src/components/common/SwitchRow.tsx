import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../theme/ThemeContext';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface Props {
  icon: IconName;
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, so the switch itself only displays the state. */
export const SwitchRow = ({ isOn, onChange, ...rowProps }: Props): ReactNode => {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      isChecked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View aria-hidden style={styles.inert}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.outline, true: colors.cravingStart }}
            thumbColor={colors.onCraving}
            ios_backgroundColor={colors.outline}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});

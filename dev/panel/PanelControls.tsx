import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../src/components/common/Card';
import { Section } from '../../src/components/common/Section';
import { ThemedText } from '../../src/components/common/ThemedText';
import { Touchable } from '../../src/components/common/Touchable';
import { palettes } from '../../src/theme/colors';
import type { DevSession } from '../devSession';

export interface PanelProps {
  session: DevSession;
  /** Runs a change to the fakes and renders the panel again. */
  runCommand: (command: () => unknown) => void;
}

export const PanelSection = ({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode => (
  <Section title={title}>
    <Card>{children}</Card>
  </Section>
);

interface CommandRowProps {
  caption?: string;
  /** The command of each button by its label. */
  commands: Record<string, () => unknown>;
  selectedLabel?: string;
  runCommand: PanelProps['runCommand'];
}

export const CommandRow = ({
  caption,
  commands,
  selectedLabel,
  runCommand,
}: CommandRowProps): ReactNode => (
  <View role="group" aria-label={caption} style={styles.group}>
    {caption && <ThemedText variant="caption">{caption}</ThemedText>}
    <View style={styles.row}>
      {Object.entries(commands).map(([label, command]) => (
        <Touchable
          key={label}
          label={label}
          onPress={() => runCommand(command)}
          style={[styles.button, label === selectedLabel && styles.selected]}
        >
          <ThemedText variant="caption">{label}</ThemedText>
        </Touchable>
      ))}
    </View>
  </View>
);

/** Returns one command for each of `values`, labelled with the value. */
export const mapCommands = <Value extends string>(
  values: readonly Value[],
  command: (value: Value) => unknown,
): Record<string, () => unknown> =>
  Object.fromEntries(values.map((value) => [value, () => command(value)]));

const styles = StyleSheet.create({
  group: { gap: 4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 10,
    backgroundColor: palettes.light.surfaceMuted,
  },
  selected: { backgroundColor: palettes.light.held },
});

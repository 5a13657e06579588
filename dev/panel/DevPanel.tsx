import { useReducer, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { palettes } from '../../src/theme/colors';
import type { DevSession } from '../devSession';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/scenarios';
import { ClockSection } from './ClockSection';
import { CompanionDevicesSection } from './CompanionDevicesSection';
import { FailureSection } from './FailureSection';
import { CommandRow, mapCommands, PanelSection } from './PanelControls';
import { ReminderSection } from './ReminderSection';

/** The fakes publish no changes, so the panel waits for the store to act on a command. */
const SETTLE_DELAY_MS = 100;

interface Props {
  session: DevSession;
  onRestart: (scenarioName?: ScenarioName) => Promise<void>;
}

export const DevPanel = ({ session, onRestart }: Props): ReactNode => {
  const [isOpen, setIsOpen] = useState(false);
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const runCommand = (command: () => unknown): void => {
    void Promise.resolve(command()).then(() => setTimeout(forceRender, SETTLE_DELAY_MS));
  };

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <View role="dialog" aria-label="Dev panel" style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <PanelSection title="Scenario">
          <CommandRow
            runCommand={runCommand}
            commands={{
              ...mapCommands(SCENARIO_NAMES, onRestart),
              'Restart the app': () => onRestart(),
            }}
          />
        </PanelSection>
        <ClockSection session={session} runCommand={runCommand} />
        <FailureSection session={session} runCommand={runCommand} />
        <CompanionDevicesSection session={session} runCommand={runCommand} />
        <ReminderSection session={session} runCommand={runCommand} />
      </ScrollView>
      <Button label="Close dev panel" onPress={() => setIsOpen(false)} />
    </View>
  );
};

const styles = StyleSheet.create({
  // The handle is narrower than the screen margin, so it covers no control.
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 14,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: palettes.light.outline,
    opacity: 0.5,
  },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    maxWidth: 420,
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 40,
    backgroundColor: palettes.light.background,
  },
  content: { gap: 8 },
});

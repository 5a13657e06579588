import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { App } from '../src/App';
import { createDevFakes, startSession, type DevSession } from './devSession';
import { DevPanel } from './panel/DevPanel';
import { SCENARIO_NAMES, type ScenarioName } from './scenarios/scenarios';

const readScenarioParameter = (): ScenarioName | undefined => {
  if (Platform.OS !== 'web') return undefined;
  const parameter = new URLSearchParams(window.location.search).get('scenario');
  const scenarioName = SCENARIO_NAMES.find((name) => name === parameter);
  if (parameter !== null && !scenarioName) {
    throw new Error(
      `Unknown scenario "${parameter}"; expected one of ${SCENARIO_NAMES.join(', ')}`,
    );
  }
  return scenarioName;
};

export const DevRoot = (): ReactNode => {
  const [session, setSession] = useState<DevSession>();

  useEffect(() => {
    void startSession(createDevFakes(), readScenarioParameter()).then(setSession);
  }, []);

  if (!session) return null;
  return (
    <View style={styles.root}>
      <App key={session.id} store={session.store} services={session.services} />
      <DevPanel
        session={session}
        onRestart={async (scenarioName) =>
          setSession(await startSession(session.fakes, scenarioName))
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});

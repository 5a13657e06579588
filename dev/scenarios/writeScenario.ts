import {
  serializeAwards,
  serializeRecord,
  serializeSettings,
  type StoredValue,
} from '../../src/application/persistence/storedValues';
import { evaluateAwards } from '../../src/domain/awards/evaluateAwards';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { FakeServices } from '../fakes/fakeServices';
import type { Scenario } from './scenarios';

/** Awards that the scenario's history earned count as already celebrated. */
const serializeScenario = ({ now, settings, records, rawValues = {} }: Scenario): StoredValue[] => {
  if (!settings) return [];
  const data = {
    records: new Map(records.map((record) => [record.vow.id, record])),
    settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
    awards: [],
    unreadableRecords: [],
  };
  return [
    serializeSettings(data.settings),
    serializeAwards(evaluateAwards(data, now).map((award) => ({ ...award, shown: true }))),
    ...records.map(serializeRecord),
    ...Object.entries(rawValues).map(([baseKey, text]) => ({ baseKey, text })),
  ];
};

/** Replaces the stored data, and resets the fakes that outlive a restart. */
export const writeScenario = async (fakes: FakeServices, scenario: Scenario): Promise<void> => {
  const { storage, reminders, billing, sharedStore } = fakes;
  Object.assign(storage.failures, { read: false, write: false });
  reminders.permission = scenario.settings ? 'granted' : 'undetermined';
  billing.entitlement = { status: 'unknown' };
  await Promise.all([reminders.cancelAll(), sharedStore.clear()]);

  const stored = await storage.readAll();
  if (stored.ok) await storage.remove(Array.from(stored.value.keys()));
  for (const { baseKey, text } of serializeScenario(scenario)) {
    const written = await storage.write(baseKey, text);
    if (!written.ok) throw new Error(`Writing scenario key "${baseKey}" failed: ${written.error}`);
  }
};

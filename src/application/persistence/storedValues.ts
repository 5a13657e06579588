import * as v from 'valibot';
import {
  earnedAwardSchema,
  SCHEMA_VERSION,
  settingsSchema,
  vowRecordSchema,
  type EarnedAward,
  type Settings,
  type UnreadableRecord,
  type UserData,
  type VowRecord,
} from '../../domain/schemas';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { findRecordDefect } from '../../domain/vowRecord';
import { AWARDS_KEY, getVowKey, isKeyUnreadable, resolveKey, SETTINGS_KEY } from './storageKeys';

/** A value to store under `baseKey`. */
export interface StoredValue {
  baseKey: string;
  text: string;
}

const schemaVersion = v.literal(SCHEMA_VERSION);
const storedValueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('type', [
    v.object({ type: v.literal('vow'), schemaVersion, data: vowRecordSchema }),
    v.object({ type: v.literal('settings'), schemaVersion, data: settingsSchema }),
    v.object({ type: v.literal('awards'), schemaVersion, data: v.array(earnedAwardSchema) }),
  ]),
);

type ParsedValue = v.InferOutput<typeof storedValueSchema>;

const getBaseKey = (value: ParsedValue): string => {
  if (value.type === 'vow') return getVowKey(value.data.vow.id);
  return value.type === 'settings' ? SETTINGS_KEY : AWARDS_KEY;
};

const serializeValue = (value: ParsedValue): StoredValue => ({
  baseKey: getBaseKey(value),
  text: JSON.stringify(value),
});

export const serializeRecord = (data: VowRecord): StoredValue =>
  serializeValue({ type: 'vow', schemaVersion: SCHEMA_VERSION, data });

export const serializeSettings = (data: Settings): StoredValue =>
  serializeValue({ type: 'settings', schemaVersion: SCHEMA_VERSION, data });

export const serializeAwards = (awards: readonly EarnedAward[]): StoredValue =>
  serializeValue({ type: 'awards', schemaVersion: SCHEMA_VERSION, data: [...awards] });

const parseValue = (text: string): ParsedValue | undefined => {
  const parsed = v.safeParse(storedValueSchema, text, { abortEarly: true });
  if (!parsed.success) return undefined;
  const value = parsed.output;
  return value.type === 'vow' && findRecordDefect(value.data) ? undefined : value;
};

/** Validates every stored value. One that is invalid or newer is reported, not dropped. */
export const parseStoredValues = (textsByKey: ReadonlyMap<string, string>): UserData => {
  const records = new Map<string, VowRecord>();
  const unreadableRecords: UnreadableRecord[] = [];
  let settings: Settings | undefined;
  let awards: EarnedAward[] = [];

  // Key order visits an unreadable value before its replacement, which `resolveKey` relies on.
  for (const key of Array.from(textsByKey.keys()).sort()) {
    const text = textsByKey.get(key) ?? '';
    const value = parseValue(text);
    if (!value || key !== resolveKey(getBaseKey(value), unreadableRecords)) {
      unreadableRecords.push({ key, text });
    } else if (value.type === 'vow') records.set(value.data.vow.id, value.data);
    else if (value.type === 'settings') settings = value.data;
    else awards = value.data;
  }

  // Unreadable settings must not look like a fresh install.
  settings ??= { ...DEFAULT_SETTINGS, onboarded: isKeyUnreadable(SETTINGS_KEY, unreadableRecords) };
  return { records, settings, awards, unreadableRecords };
};

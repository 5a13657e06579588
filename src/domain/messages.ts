import messageTemplates from '../../assets/messages.json';
import type { TriggerPattern } from './insights';
import { getEpochDay, type LocalDate } from './localDate';
import { memoizeByString } from './memoize';
import type { Character } from './schemas';
import type { SummaryResult } from './summary';

/** A template group as `kind` or `kind.variant`. An `untitled` template has no placeholders. */
export type MessageKey =
  | 'morning'
  | 'morning.untitled'
  | 'daytime'
  | 'evening'
  | 'evening.untitled'
  | 'yesterday'
  | 'yesterday.untitled'
  | 'held'
  | 'slipped'
  | 'craving'
  | 'craving.finished'
  | 'craving.riddenOut'
  | `summary.${SummaryResult}`
  | `insight.${TriggerPattern}`
  | 'extra'
  | 'summaryReady'
  | 'renewal'
  | 'introduction'
  | 'noVows'
  | 'betweenVows'
  | 'scheduled'
  | 'plus';

export interface MessageRequest {
  character: Character;
  key: MessageKey;
  date: LocalDate;
  /** The vow that the message is about. It fills the placeholders and varies the choice. */
  vow?: { id: string; title: string; dayNumber: number };
}

const PLACEHOLDER_PATTERN = /\{(?:day|title)\}/g;

/** Returns the templates of one character by `MessageKey`. */
const indexTemplates = memoizeByString((character) => {
  const templatesByKey = new Map<string, string[]>();
  for (const { kind, variant, text } of messageTemplates.filter(
    (item) => item.character === character,
  )) {
    const key = variant ? `${kind}.${variant}` : kind;
    templatesByKey.set(key, [...(templatesByKey.get(key) ?? []), text]);
  }
  return templatesByKey;
});

const sumCharacterCodes = memoizeByString((text): number => {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) sum += text.charCodeAt(index);
  return sum;
});

/** Rotates through the group by date, so the choice is stable and consecutive days differ. */
export const selectMessage = ({ character, key, date, vow }: MessageRequest): string => {
  const templates = indexTemplates(character).get(key) ?? [];
  const rotation = getEpochDay(date) + sumCharacterCodes(vow?.id ?? '');
  const template = templates.at(rotation % templates.length);
  if (template === undefined) {
    throw new Error(`No message template for character "${character}" and key "${key}"`);
  }
  if (!vow) return template;
  // One pass with a replacer function keeps placeholders and `$&` inside the title literal.
  return template.replace(PLACEHOLDER_PATTERN, (placeholder) =>
    placeholder === '{day}' ? String(vow.dayNumber) : vow.title,
  );
};

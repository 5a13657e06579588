import { selectActiveRecords, selectCurrentRecords } from '../../../application/selectors';
import type { StoreState } from '../../../application/state';
import { getVowMessage } from '../../../application/vowText';
import type { Face } from '../../../components/companion/companionArt';
import { shiftDate, type LocalDate, type LocalTime } from '../../../domain/localDate';
import { selectMessage, type MessageKey } from '../../../domain/messages';
import type { VowRecord } from '../../../domain/schemas';
import { getStage, type Stage } from '../../../domain/stage';
import { findDayEntry, isDayOpen } from '../../../domain/vowRecord';

export type DayPeriod = 'morning' | 'afternoon' | 'evening';

interface HeroContent {
  stage: Stage;
  face: Face | undefined;
  message: string;
}

const EVENING_START = '17:00';

export const getDayPeriod = (time: LocalTime): DayPeriod => {
  if (time < '04:00' || time >= EVENING_START) return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
};

/** After midnight the greeting is still the evening's, but the new day is too young to ask about. */
const getOpenDayMessageKey = (time: LocalTime): MessageKey => {
  if (time >= EVENING_START) return 'evening';
  return getDayPeriod(time) === 'morning' ? 'morning' : 'daytime';
};

const getIdleMessageKey = (state: StoreState): MessageKey => {
  if (selectCurrentRecords(state).length > 0) return 'scheduled';
  return state.records.size > 0 ? 'betweenVows' : 'noVows';
};

/** The companion speaks about the first vow with an open day, or else about today's answers. */
export const selectHeroContent = (state: StoreState): HeroContent => {
  const { character } = state.settings;
  const { date: today, time } = state.now;
  const yesterday = shiftDate(today, -1);
  const records = selectActiveRecords(state);
  const describeVow = (record: VowRecord, key: MessageKey, date: LocalDate): HeroContent => ({
    stage: getStage(record),
    face: key === 'held' ? 'happy' : undefined,
    message: getVowMessage(character, key, record.vow, date),
  });

  const openRecord = records.find(
    (record) => isDayOpen(record, yesterday) || isDayOpen(record, today),
  );
  if (openRecord) {
    if (isDayOpen(openRecord, yesterday)) return describeVow(openRecord, 'yesterday', yesterday);
    return describeVow(openRecord, getOpenDayMessageKey(time), today);
  }
  for (const result of ['slipped', 'held'] as const) {
    const record = records.find((candidate) => findDayEntry(candidate, today)?.result === result);
    if (record) return describeVow(record, result, today);
  }
  const message = selectMessage({ character, key: getIdleMessageKey(state), date: today });
  return { stage: 'spark', face: undefined, message };
};

import { shiftDate, type LocalDate } from './localDate';
import type { VowRecord } from './schemas';
import { getVowStats, listTermDays } from './vowStats';

export const STAGES = ['spark', 'flicker', 'flame', 'bonfire', 'beacon'] as const;
export type Stage = (typeof STAGES)[number];

const MIN_HELD_DAYS: Record<Stage, number> = {
  spark: 0,
  flicker: 3,
  flame: 7,
  bonfire: 14,
  beacon: 30,
};

export interface NextStage {
  stage: Stage;
  remainingHeldDays: number;
}

const getStageForHeldDays = (heldCount: number): Stage =>
  STAGES.findLast((stage) => heldCount >= MIN_HELD_DAYS[stage]) ?? 'spark';

export const getStage = (record: VowRecord): Stage =>
  getStageForHeldDays(getVowStats(record).heldCount);

/** Returns the next stage, or undefined if too few answerable days remain to reach it. */
export const findNextStage = (record: VowRecord, today: LocalDate): NextStage | undefined => {
  const { heldCount } = getVowStats(record);
  const stage = STAGES.find((candidate) => MIN_HELD_DAYS[candidate] > heldCount);
  if (!stage) return undefined;

  const yesterday = shiftDate(today, -1);
  const openDayCount = listTermDays(record, today).filter(
    ({ date, state }) => state === 'future' || (state === 'unanswered' && date >= yesterday),
  ).length;
  const remainingHeldDays = MIN_HELD_DAYS[stage] - heldCount;
  return remainingHeldDays <= openDayCount ? { stage, remainingHeldDays } : undefined;
};

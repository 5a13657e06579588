import { countSlipsByTrigger, findTopTrigger } from './insights';
import type { Trigger, VowRecord } from './schemas';
import { getStage, type Stage } from './stage';
import { getVowStats, type VowStats } from './vowStats';

export type SummaryResult =
  'allHeld' | 'noSlips' | 'mostlyHeld' | 'mixed' | 'mostlySlipped' | 'mostlyUnanswered';

export interface VowSummary extends VowStats {
  unansweredCount: number;
  stage: Stage;
  topTrigger: Trigger | undefined;
  result: SummaryResult;
}

const MOSTLY_HELD_RATIO = 2 / 3;

const classifyResult = (termDays: number, { heldCount, slippedCount }: VowStats): SummaryResult => {
  if (heldCount === termDays) return 'allHeld';
  if (heldCount + slippedCount < termDays / 2) return 'mostlyUnanswered';
  if (slippedCount === 0) return 'noSlips';
  if (heldCount >= termDays * MOSTLY_HELD_RATIO) return 'mostlyHeld';
  if (slippedCount > termDays / 2) return 'mostlySlipped';
  return 'mixed';
};

export const buildVowSummary = (record: VowRecord): VowSummary => {
  const stats = getVowStats(record);
  return {
    ...stats,
    unansweredCount: record.vow.termDays - record.dayEntries.length,
    stage: getStage(record),
    topTrigger: findTopTrigger(countSlipsByTrigger([record])),
    result: classifyResult(record.vow.termDays, stats),
  };
};

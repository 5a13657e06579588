import type { Moment } from '../moment';
import {
  AWARD_KEYS,
  type AwardKey,
  type EarnedAward,
  type UserData,
  type VowRecord,
  type VowRecords,
} from '../schemas';
import { compareStrings } from '../text';
import { listRecords } from '../vowStatus';
import { AWARD_RULES, type AwardContext } from './awardRules';

export interface AwardProgress {
  current: number;
  target: number;
}

type Qualification = Pick<EarnedAward, 'vowId' | 'earnedAt'>;

const measureProgress = (
  awardKey: AwardKey,
  records: readonly VowRecord[],
  context: AwardContext,
): number => {
  const { scope, getProgress } = AWARD_RULES[awardKey];
  let progress = 0;
  for (const record of records) {
    const vowProgress = getProgress(record, context);
    progress = scope === 'total' ? progress + vowProgress : Math.max(progress, vowProgress);
  }
  return progress;
};

/** Returns the earliest time at which the records met the condition of the award. */
const findQualification = (
  awardKey: AwardKey,
  records: readonly VowRecord[],
  context: AwardContext,
): Qualification | undefined => {
  const rule = AWARD_RULES[awardKey];
  if (measureProgress(awardKey, records, context) < rule.target) return undefined;

  if (rule.scope === 'total') {
    const timestamps = records.flatMap((record) => rule.listTimestamps(record, context)).sort();
    const earnedAt = timestamps[rule.target - 1];
    return earnedAt ? { earnedAt } : undefined;
  }
  return records
    .filter((record) => rule.getProgress(record, context) >= rule.target)
    .flatMap((record) => {
      const earnedAt = rule.getEarnedAt(record, context);
      return earnedAt ? [{ vowId: record.vow.id, earnedAt }] : [];
    })
    .sort(
      (left, right) =>
        compareStrings(left.earnedAt, right.earnedAt) || compareStrings(left.vowId, right.vowId),
    )[0];
};

const isStillEarned = (award: EarnedAward, records: VowRecords, context: AwardContext): boolean => {
  const rule = AWARD_RULES[award.awardKey];
  if (rule.scope === 'total') return true;
  const record = award.vowId === undefined ? undefined : records.get(award.vowId);
  return record !== undefined && rule.getProgress(record, context) >= rule.target;
};

/** Returns the awards that the records justify, or `data.awards` itself if nothing changed. */
export const evaluateAwards = (data: UserData, now: Moment): readonly EarnedAward[] => {
  const context = { settings: data.settings, now };
  const awards = AWARD_KEYS.flatMap((awardKey): EarnedAward[] => {
    const stored = data.awards.find((award) => award.awardKey === awardKey);
    if (stored && isStillEarned(stored, data.records, context)) return [stored];

    const qualification = findQualification(awardKey, listRecords(data.records), context);
    return qualification ? [{ awardKey, ...qualification, shown: stored?.shown ?? false }] : [];
  });
  const isUnchanged =
    awards.length === data.awards.length && awards.every((award) => data.awards.includes(award));
  return isUnchanged ? data.awards : awards;
};

export const getAwardProgress = (
  awardKey: AwardKey,
  { records, settings }: Pick<UserData, 'records' | 'settings'>,
  now: Moment,
): AwardProgress => {
  const { target } = AWARD_RULES[awardKey];
  const progress = measureProgress(awardKey, listRecords(records), { settings, now });
  return { current: Math.min(progress, target), target };
};

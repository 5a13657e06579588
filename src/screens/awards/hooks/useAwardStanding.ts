import { useStoreState } from '../../../context/AppContext';
import { getAwardProgress, type AwardProgress } from '../../../domain/awards/evaluateAwards';
import type { LocalDate } from '../../../domain/localDate';
import { createMoment } from '../../../domain/moment';
import type { AwardKey } from '../../../domain/schemas';

interface AwardStanding {
  /** Undefined while the award is locked. */
  earnedDate: LocalDate | undefined;
  vowId: string | undefined;
  /** Undefined once the award is earned. */
  progress: AwardProgress | undefined;
}

export const useAwardStanding = (awardKey: AwardKey): AwardStanding => {
  const award = useStoreState(({ awards }) =>
    awards.find((earned) => earned.awardKey === awardKey),
  );
  const timeZone = useStoreState(({ now }) => now.timeZone);
  const progress = useStoreState((state) =>
    award ? undefined : getAwardProgress(awardKey, state, state.now),
  );
  return {
    earnedDate: award && createMoment(Date.parse(award.earnedAt), timeZone).date,
    vowId: award?.vowId,
    progress,
  };
};

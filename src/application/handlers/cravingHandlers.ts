import { getElapsedSec, isOutcomeAllowed, mergeCravingSessions } from '../../domain/craving';
import { fail, succeed } from '../../domain/result';
import type { CravingOutcome } from '../../domain/schemas';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { updateRecord } from '../persistence/commits';

/** Identifies a running session. */
interface CravingHandle {
  id: string;
  vowId: string;
  startEpochMs: number;
}

type CravingWriteResult = WriteResult<void, 'vowNotFound' | 'cravingNotFinished'>;

export interface CravingHandlers {
  createCravingHandle(vowId: string): CravingHandle;
  /**
   * Stores the session with its elapsed time. A session is saved as `abandoned` when it starts,
   * and again when it ends. A later `abandoned` never replaces another outcome.
   */
  saveCraving(handle: CravingHandle, outcome: CravingOutcome): Promise<CravingWriteResult>;
}

export const createCravingHandlers = (context: HandlerContext): CravingHandlers => ({
  createCravingHandle: (vowId) => ({
    id: context.services.createId(),
    vowId,
    startEpochMs: context.services.clock.getEpochMs(),
  }),

  saveCraving: ({ id, vowId, startEpochMs }, outcome) =>
    updateRecord<'cravingNotFinished'>(context, vowId, (record, now) => {
      const durationSec = getElapsedSec(startEpochMs, Date.parse(now.timestamp));
      if (!isOutcomeAllowed(outcome, durationSec)) return fail('cravingNotFinished');
      const startedAt = new Date(startEpochMs).toISOString();
      return succeed(
        mergeCravingSessions(record, [
          { id, vowId, startedAt, durationSec, outcome, device: 'phone' },
        ]),
      );
    }),
});

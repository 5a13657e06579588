import type { AwardKey } from '../../domain/schemas';
import {
  applySettingsChange,
  type SettingsChange,
  type SettingsError,
} from '../../domain/settings';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { commitAwards, commitSettingsChange } from '../persistence/commits';

export interface SettingsHandlers {
  updateSettings(change: SettingsChange): Promise<WriteResult<void, SettingsError>>;
  markAwardsShown(awardKeys: AwardKey[]): Promise<WriteResult>;
}

export const createSettingsHandlers = (context: HandlerContext): SettingsHandlers => ({
  updateSettings: (change) =>
    context.enqueue<void, SettingsError>(async (now) => {
      const settings = applySettingsChange(context.getState().settings, change);
      return settings.ok ? commitSettingsChange(context, settings.value, now) : settings;
    }),

  markAwardsShown: (awardKeys) =>
    context.enqueue(() => {
      const awards = context
        .getState()
        .awards.map((award) =>
          awardKeys.includes(award.awardKey) ? { ...award, shown: true } : award,
        );
      return commitAwards(context, awards);
    }),
});

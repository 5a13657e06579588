import { useStoreState } from '../../context/AppContext';
import { getEffectiveLook } from '../../domain/settings';
import type { CompanionAppearance } from './companionArt';

/** The face and the look default to the user's settings. */
export type AppearanceProps = Pick<CompanionAppearance, 'stage'> & Partial<CompanionAppearance>;

export const useAppearance = ({ stage, face, look }: AppearanceProps): CompanionAppearance =>
  useStoreState(({ settings }) => ({
    stage,
    face: face ?? settings.character,
    look: look ?? getEffectiveLook(settings),
  }));

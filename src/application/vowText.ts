import type { LocalDate } from '../domain/localDate';
import { memoizeByReference } from '../domain/memoize';
import { selectMessage, type MessageKey } from '../domain/messages';
import type { Character, Vow } from '../domain/schemas';
import { getDayNumber } from '../domain/term';
import { i18n } from '../i18n';

export const getVowTitle = memoizeByReference((vow: Vow): string =>
  vow.topic === 'custom' ? (vow.customTitle ?? '') : i18n.t(`vowTitles.${vow.topic}`),
);

/** Returns the companion's message about `vow` on `date`. */
export const getVowMessage = (
  character: Character,
  key: MessageKey,
  vow: Vow,
  date: LocalDate,
): string =>
  selectMessage({
    character,
    key,
    date,
    vow: { id: vow.id, title: getVowTitle(vow), dayNumber: getDayNumber(vow, date) },
  });

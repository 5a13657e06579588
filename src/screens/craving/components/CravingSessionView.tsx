import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVowTitle } from '../../../application/vowText';
import { AnswerSheet } from '../../../components/answer/AnswerSheet';
import { Button } from '../../../components/common/Button';
import { useToday } from '../../../context/AppContext';
import { usePresentSheet } from '../../../context/SheetContext';
import { CRAVING_DURATION_SEC } from '../../../domain/craving';
import { shiftDate } from '../../../domain/localDate';
import type { VowRecord } from '../../../domain/schemas';
import { getStage } from '../../../domain/stage';
import { isDateInTerm } from '../../../domain/term';
import { useTapCooldown } from '../../../context/TapCooldownContext';
import { useCravingSession } from '../hooks/useCravingSession';
import { BreathingGuide } from './BreathingGuide';
import { CravingEnding } from './CravingEnding';
import { CravingFrame } from './CravingFrame';

interface Props {
  /** Undefined when no vow is active. */
  record: VowRecord | undefined;
}

export const CravingSessionView = ({ record }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const presentSheet = usePresentSheet();
  const today = useToday();
  const runOutsideCooldown = useTapCooldown();
  const { elapsedSec, finishSession } = useCravingSession(record?.vow.id);
  const [isRiddenOut, setIsRiddenOut] = useState(false);
  const stage = record ? getStage(record) : 'flame';
  const title = record ? getVowTitle(record.vow) : t('craving.noVowTitle');

  const rideOut = async (): Promise<void> => setIsRiddenOut(await finishSession('riddenOut'));

  const reportSlip = async (): Promise<void> => {
    if (!(await finishSession('slipped'))) return;
    navigation.goBack();
    if (!record) return;
    // A session can cross the midnight that ends its vow.
    const date = isDateInTerm(record.vow, today) ? today : shiftDate(today, -1);
    presentSheet(<AnswerSheet vowId={record.vow.id} date={date} initialResult="slipped" />);
  };

  if (elapsedSec < CRAVING_DURATION_SEC) {
    return (
      <CravingFrame title={title}>
        <BreathingGuide elapsedSec={elapsedSec} stage={stage} reason={record?.vow.reason ?? ''} />
      </CravingFrame>
    );
  }
  return (
    <CravingFrame title={title}>
      {isRiddenOut ? (
        <CravingEnding
          step="riddenOut"
          stage={stage}
          note={t(record ? 'craving.winNote' : 'craving.noVowNote')}
        >
          <Button
            label={t('common.done')}
            onPress={() => runOutsideCooldown(() => navigation.goBack())}
          />
        </CravingEnding>
      ) : (
        <CravingEnding step="finished" stage={stage} note={undefined}>
          <Button label={t('craving.rodeItOut')} onPress={() => runOutsideCooldown(rideOut)} />
          <Button
            label={t('craving.slipped')}
            variant="secondary"
            onPress={() => runOutsideCooldown(reportSlip)}
          />
        </CravingEnding>
      )}
    </CravingFrame>
  );
};

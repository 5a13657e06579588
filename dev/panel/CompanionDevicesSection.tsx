import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';
import { readClock } from '../../src/application/handlerContext';
import { ThemedText } from '../../src/components/common/ThemedText';
import { drawCompanionSvg } from '../../src/components/companion/companionArt';
import { DAY_RESULTS } from '../../src/domain/schemas';
import { SHARED_FORMAT_VERSION, type SharedEvent } from '../../src/domain/sharedEvents';
import { buildWidgetModel } from '../../src/widget/widgetModel';
import { CommandRow, mapCommands, PanelSection, type PanelProps } from './PanelControls';

/** Stand-ins for the iOS widget and the watch: they read the snapshot and write event files. */
export const CompanionDevicesSection = ({
  session: { fakes },
  runCommand,
}: PanelProps): ReactNode => {
  const { sharedStore, clock, createId } = fakes;
  const { snapshot } = sharedStore;
  if (!snapshot) return null;
  const today = readClock(clock).date;
  const widget = buildWidgetModel(snapshot, today);

  const sendEvent = (event: SharedEvent): void => {
    sharedStore.addEvent(event);
    sharedStore.notifyApp();
  };
  const createAnswerCommands = (
    vowId: string,
    source: 'widget' | 'watch',
  ): Record<string, () => unknown> =>
    mapCommands(DAY_RESULTS, (result) => {
      const now = readClock(clock);
      sendEvent({
        schemaVersion: SHARED_FORMAT_VERSION,
        type: 'answer',
        id: createId(),
        vowId,
        date: today,
        result,
        source,
        answeredAt: now.timestamp,
        answeredOn: now.date,
      });
    });
  const sendCravingWin = (vowId: string): void => {
    const { durationSec } = snapshot.breathing;
    const startedAt = new Date(clock.getEpochMs() - durationSec * 1000).toISOString();
    sendEvent({
      schemaVersion: SHARED_FORMAT_VERSION,
      type: 'craving',
      id: createId(),
      vowId,
      startedAt,
      durationSec,
      outcome: 'riddenOut',
    });
  };
  const complicationVowId = snapshot.timeline.findLast(
    ({ date }) => date <= today,
  )?.complicationVowId;

  return (
    <>
      <PanelSection title="Widget stand-in">
        <SvgXml xml={drawCompanionSvg(widget.companion, 'widget')} width={64} height={64} />
        {widget.kind === 'day' ? (
          <CommandRow
            caption={`Widget: ${widget.dayLabel} · ${widget.statusText}`}
            runCommand={runCommand}
            selectedLabel={widget.result}
            commands={createAnswerCommands(widget.vowId, 'widget')}
          />
        ) : (
          <ThemedText variant="caption">{`${widget.title}. ${widget.body}`}</ThemedText>
        )}
      </PanelSection>
      <PanelSection title="Watch stand-in">
        <ThemedText variant="caption">{`Complication: ${snapshot.vows.find(({ id }) => id === complicationVowId)?.publicTitle ?? 'no vow'}`}</ThemedText>
        {snapshot.vows.flatMap((vow) =>
          vow.days
            .filter(({ date }) => date === today)
            .map((day) => (
              <CommandRow
                key={vow.id}
                caption={`Watch: ${vow.title} · ${day.label} · ${vow.stageName}`}
                runCommand={runCommand}
                selectedLabel={day.result}
                commands={{
                  ...createAnswerCommands(vow.id, 'watch'),
                  'craving ridden out': () => sendCravingWin(vow.id),
                }}
              />
            )),
        )}
      </PanelSection>
    </>
  );
};

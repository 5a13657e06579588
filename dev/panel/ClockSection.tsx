import type { ReactNode } from 'react';
import { readClock } from '../../src/application/handlerContext';
import { shiftDate } from '../../src/domain/localDate';
import { CommandRow, mapCommands, PanelSection, type PanelProps } from './PanelControls';

const TIME_ZONES = ['UTC', 'Europe/Berlin', 'America/New_York', 'Pacific/Auckland'];

export const ClockSection = ({ session: { fakes, store }, runCommand }: PanelProps): ReactNode => {
  const { clock } = fakes;
  const { date, time, timeZone } = readClock(clock);
  const shiftClockDate = (dayCount: number): void => {
    const now = readClock(clock);
    clock.setLocalTime(shiftDate(now.date, dayCount), now.time);
  };
  // Each change also counts as a return to the foreground.
  const changeClock = (command: () => unknown): void =>
    runCommand(() => {
      command();
      return store.actions.activate();
    });

  return (
    <PanelSection title="Clock">
      <CommandRow
        caption={`${date} ${time}`}
        runCommand={changeClock}
        commands={{
          '+3 minutes': () => clock.advance(180_000),
          '+1 hour': () => clock.advance(3_600_000),
          '21:05': () => clock.setLocalTime(readClock(clock).date, '21:05'),
          '+1 day': () => shiftClockDate(1),
          '+7 days': () => shiftClockDate(7),
          '-1 day': () => shiftClockDate(-1),
        }}
      />
      <CommandRow
        caption="Time zone"
        runCommand={changeClock}
        selectedLabel={timeZone}
        commands={mapCommands(TIME_ZONES, clock.setTimeZone)}
      />
    </PanelSection>
  );
};

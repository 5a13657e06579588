import type { ReactNode } from 'react';
import { isQuestion } from '../../src/domain/reminders/reminderPayload';
import type { PlannedReminder, ReminderAction } from '../../src/services/types/reminders';
import { CommandRow, mapCommands, PanelSection, type PanelProps } from './PanelControls';

const LISTED_COUNT = 6;

const describeReminder = ({ date, time, title, body }: PlannedReminder): string =>
  `${date} ${time} · ${title}\n${body}`;

export const ReminderSection = ({
  session: { fakes, store },
  runCommand,
}: PanelProps): ReactNode => {
  const { reminders, clock } = fakes;

  const deliverReminder = (reminder: PlannedReminder): Promise<unknown> => {
    clock.setLocalTime(reminder.date, reminder.time);
    reminders.deliver(reminder.id);
    return store.actions.refresh();
  };
  const listActions = ({ payload }: PlannedReminder): ReminderAction['type'][] =>
    isQuestion(payload) ? ['held', 'slipped', 'open'] : ['open'];

  return (
    <PanelSection title={`Reminders (${reminders.pending.length} planned)`}>
      <CommandRow
        caption="Permission"
        runCommand={runCommand}
        selectedLabel={reminders.permission}
        commands={mapCommands(['granted', 'denied', 'undetermined'], (permission) => {
          Object.assign(reminders, { permission });
          return store.actions.activate();
        })}
      />
      {reminders.delivered.map((reminder, index) => (
        <CommandRow
          key={index}
          caption={`Delivered ${describeReminder(reminder)}`}
          runCommand={runCommand}
          commands={mapCommands(listActions(reminder), (type) =>
            reminders.fireAction(reminder, type),
          )}
        />
      ))}
      {reminders.pending.slice(0, LISTED_COUNT).map((reminder) => (
        <CommandRow
          key={reminder.id}
          caption={describeReminder(reminder)}
          runCommand={runCommand}
          commands={{ 'Move the clock and deliver': () => deliverReminder(reminder) }}
        />
      ))}
    </PanelSection>
  );
};

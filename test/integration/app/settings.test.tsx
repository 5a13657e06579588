import { screen } from '@testing-library/react-native';
import { OWNED_ENTITLEMENT } from '../../../dev/fakes/fakeBilling';
import { selectMessage } from '../../../src/domain/messages';
import { palettes } from '../../../src/theme/colors';
import { createRecord, TODAY } from '../../support/builders';
import { mockRegion, renderApp } from '../../support/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  queryButton,
  selectOption,
} from '../../support/screenActions';

const openSettings = async (settings = {}) => {
  const app = await renderApp({ records: [createRecord()], settings });
  await openTab('Settings');
  return app;
};

const deleteAllData = async () => {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
};

describe('appearance', () => {
  it('previews the chosen character’s voice', async () => {
    await openSettings();

    await selectOption('Sassy');

    expect(
      screen.getByText(selectMessage({ character: 'sassy', key: 'introduction', date: TODAY })),
    ).toBeOnTheScreen();
  });

  it('changes the look with Plus', async () => {
    await openSettings({ plus: true });

    await selectOption('Blue');

    expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
  });

  it('leads from a locked look to Upgrade', async () => {
    await openSettings();

    await selectOption('Blue: needs Plus');

    expect(getButton('Pay €4.99')).toBeOnTheScreen();
  });

  it('applies the dark theme', async () => {
    await openSettings();

    await selectOption('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: palettes.dark.text,
    });
  });
});

describe('reminder settings', () => {
  it('shows times in the device’s 12-hour clock', async () => {
    mockRegion.uses24hourClock = false;

    await openSettings();

    expect(getButton(/^Evening question: 9:00\spm$/)).toBeOnTheScreen();
  });

  it('says that a check-in before noon asks about the day before', async () => {
    await openSettings({ eveningTime: '02:00' });

    expect(screen.getByText('Before noon, it asks about the day before.')).toBeOnTheScreen();
  });

  it('plans an added extra reminder', async () => {
    const { fakes } = await openSettings();

    await pressButton('Add a reminder');
    await pressButton('Done');

    expect(fakes.reminders.pending[0]).toMatchObject({ date: TODAY, time: '15:00' });
  });

  it('removes an extra reminder', async () => {
    const { store } = await openSettings({ extraReminders: ['15:00', '17:00'] });

    await pressButton('Remove the 15:00 reminder');

    expect(store.getState().settings.extraReminders).toEqual(['17:00']);
  });

  it('offers no seventh extra reminder', async () => {
    await openSettings({ extraReminders: ['10:00', '11:00', '12:00', '13:00', '14:00', '15:00'] });

    expect(queryButton('Add a reminder')).toBeNull();
  });
});

describe('data settings', () => {
  it('hands the export to the share sheet', async () => {
    const { fakes } = await openSettings();

    await pressButton('Export data');

    expect(
      JSON.parse(fakes.backupFiles.cachedFiles.get('vowfire-2027-01-11.json')).vows,
    ).toHaveLength(1);
  });

  it('shows onboarding after all data is deleted', async () => {
    const { fakes } = await openSettings();

    await deleteAllData();

    expect(getButton('I understand')).toBeOnTheScreen();
    expect(fakes.storedValues.size).toBe(0);
  });

  it('restores an export during onboarding', async () => {
    await openSettings();
    await pressButton('Export data');
    await deleteAllData();

    await pressButton('Import a backup');
    expect(screen.getByLabelText('Vows: 1')).toBeOnTheScreen();
    await pressButton('Import');
    for (const label of ['I understand', 'Continue', 'Get started']) await pressButton(label);

    expect(getButton(/^No sweets, day 1 of 7/)).toBeOnTheScreen();
  });

  it('names the cause when a file is refused', async () => {
    const { fakes } = await openSettings();
    fakes.backupFiles.pickedText = '{"habits":[]}';

    await pressButton('Import data');

    expect(screen.getByText('It is not a Vowfire export.')).toBeOnTheScreen();
  });

  it('restores a purchase', async () => {
    const { fakes } = await openSettings();
    fakes.billing.entitlement = OWNED_ENTITLEMENT;

    await pressButton('Restore purchase');

    expect(getButton('Plus is yours')).toBeOnTheScreen();
  });
});

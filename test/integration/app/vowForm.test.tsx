import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createRecord, TOMORROW, YESTERDAY } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import {
  enterText,
  getField,
  openVow,
  pressButton,
  pressElement,
  queryButton,
  selectOption,
} from '../../support/screenActions';

const openCreateForm = async () => {
  const app = await renderApp();
  await pressButton('Create');
  return app;
};

const openEditForm = async (record = createRecord()) => {
  const app = await renderApp({ records: [record] });
  await openVow();
  await pressButton('Edit vow');
  return app;
};

describe('creating a vow', () => {
  it('leads to Vow Detail', async () => {
    await openCreateForm();

    await selectOption('Late coffee');
    await selectOption('30 days');
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'No late coffee' })).toBeOnTheScreen();
    expect(screen.getByText('day 1 of 30')).toBeOnTheScreen();
  });

  it('reports a blank name at its field and keeps the reason', async () => {
    await openCreateForm();
    await selectOption('My own');
    await enterText('Vow name', '   ');
    await enterText('My reason (optional)', 'To sleep.');

    await pressButton('Save');

    expect(screen.getByText('Give your vow a name.')).toBeOnTheScreen();
    expect(getField('My reason (optional)')).toHaveDisplayValue('To sleep.');
  });

  it('shows a counter near the limit', async () => {
    await openCreateForm();
    await selectOption('My own');

    await enterText('Vow name', 'x'.repeat(55));

    expect(screen.getByText('55/60')).toBeOnTheScreen();
  });

  it('asks for the start date again after midnight passes', async () => {
    const app = await openCreateForm();

    await app.resumeAt(TOMORROW, '00:01');
    await pressButton('Save');

    expect(screen.getByText(/The date has changed/)).toBeOnTheScreen();
    expect(app.store.getState().records.size).toBe(0);
  });

  it('keeps the form after a failed write', async () => {
    const app = await openCreateForm();
    await enterText('My reason (optional)', 'To sleep.');
    app.fakes.storage.failures.write = true;

    await pressButton('Save');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(getField('My reason (optional)')).toHaveDisplayValue('To sleep.');
  });

  it('discards a changed form only after confirmation', async () => {
    await openCreateForm();
    await selectOption('14 days');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByText('No vows yet')).toBeOnTheScreen();
  });

  it('leads from the check-in time to Upgrade on the free tier', async () => {
    await openCreateForm();

    await pressButton('Check-in time: needs Plus');

    expect(screen.getByRole('heading', { name: 'Vowfire Plus' })).toBeOnTheScreen();
  });
});

describe('editing a vow', () => {
  it('shows the change on Vow Detail', async () => {
    await openEditForm();

    await enterText('My reason (optional)', 'For my teeth.');
    await pressButton('Save');

    expect(screen.getByText('For my teeth.')).toBeOnTheScreen();
  });

  it('offers no term or start date after day 1', async () => {
    await openEditForm(createRecord({ startDate: YESTERDAY }));

    expect(screen.queryByRole('radio', { name: '14 days' })).toBeNull();
    expect(screen.getByText(/Day 1 has passed/)).toBeOnTheScreen();
  });

  it('says why the start date is fixed while day 1 has an answer', async () => {
    await openEditForm(createRecord({ days: 'H' }));

    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeDisabled();
    expect(screen.getByText(/Day 1 has an answer or a journal line/)).toBeOnTheScreen();
  });

  it('keeps the vow when its deletion is cancelled', async () => {
    const app = await openEditForm();

    await pressButton('Delete vow');
    await pressButton('Cancel');

    expect(app.getRecord()).toBeDefined();
  });

  it('offers only deletion for an ended vow', async () => {
    await renderApp({ records: [createRecord({ startDate: '2026-12-01', summarySeen: true })] });

    await openVow();

    expect(queryButton('Edit vow')).toBeNull();
    expect(queryButton('Delete vow')).toBeOnTheScreen();
  });
});

describe('the complication switch', () => {
  const querySwitch = () => screen.queryByRole('switch', { name: 'Show on watch face' });

  if (Platform.OS === 'ios') {
    it('pins the vow', async () => {
      const app = await renderApp({ records: [createRecord()] });
      await openVow();

      await pressElement(querySwitch());

      expect(app.getRecord().vow.complicationPinned).toBe(true);
    });
  } else {
    it('is absent on Android', async () => {
      await renderApp({ records: [createRecord()] });
      await openVow();

      expect(querySwitch()).toBeNull();
    });
  }
});

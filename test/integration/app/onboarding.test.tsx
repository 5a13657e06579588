import { screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../../support/renderApp';
import { pressButton, pressElement, selectOption } from '../../support/screenActions';
import { createTestServices } from '../../support/testServices';

const finishOnboarding = async (promptResponse: 'granted' | 'denied') => {
  const fakes = createTestServices({ isFreshInstall: true });
  Object.assign(fakes.reminders, { permission: 'undetermined', promptResponse });
  const app = await launchApp(fakes);
  await pressButton('I understand');
  await pressButton('Continue');
  await pressButton('Get started');
  return app;
};

describe('onboarding', () => {
  it('starts with the medical disclaimer', async () => {
    await renderApp({ isFreshInstall: true });

    expect(screen.getByText(/is not medical treatment and does not replace/)).toBeOnTheScreen();
  });

  it('keeps its choices after a restart', async () => {
    const app = await renderApp({ isFreshInstall: true });
    await pressButton('I understand');
    await selectOption('Sergeant');
    await pressButton('Continue');
    await pressButton('Morning reminder: 08:00');
    await pressButton('Earlier hour');
    await pressButton('Done');
    await pressElement(screen.getByRole('switch', { name: 'Hide vow names' }));
    await pressButton('Get started');

    const { store } = await app.restart();

    expect(store.getState().settings).toMatchObject({
      character: 'sergeant',
      morningTime: '07:00',
      eveningTime: '21:00',
      hideVowNames: true,
      onboarded: true,
    });
  });

  it('shows no banner when the permission is granted', async () => {
    await finishOnboarding('granted');

    expect(screen.getByText('No vows yet')).toBeOnTheScreen();
    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

describe('permission banner', () => {
  it('opens the system settings after a refusal', async () => {
    const { fakes } = await finishOnboarding('denied');

    await pressButton('Reminders are off');

    expect(fakes.reminders.settingsOpenCount).toBe(1);
  });

  it('goes away on return when the permission was granted', async () => {
    const app = await finishOnboarding('denied');

    await app.enterBackground();
    app.fakes.reminders.permission = 'granted';
    await app.enterForeground();

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

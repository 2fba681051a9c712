import { act, screen, waitFor } from '@testing-library/react-native';
import { getBrightnessAsync, setBrightnessAsync } from 'expo-brightness';

import { createScreenBrightness } from '~/services/expo/screenBrightness';

import {
  buildDependant,
  buildErrorResponse,
  buildProfile,
  cannedData,
  mockApi,
} from '../../support/cannedApi';
import { setToday } from '../../support/clock';
import { pressControl } from '../../support/controls';
import { createFakeServices } from '../../support/createFakeServices';
import { readStoredText } from '../../support/readStoredText';
import { renderApp, restartApp, setOnline } from '../../support/renderApp';
import { signOut, submitCredentials } from '../../support/sessionActions';

jest.mock('expo-brightness', () => {
  let brightness = 0;
  return {
    getBrightnessAsync: async () => brightness,
    setBrightnessAsync: async (value: number) => void (brightness = value),
  };
});

const VERIFICATION_CODE = 'K7M2 9QXA 4TWD';
const { member } = buildProfile();

async function openCard(options = {}) {
  const app = await renderApp(options);
  await pressControl('Card');
  await screen.findByText(VERIFICATION_CODE);
  return app;
}

describe('content', () => {
  test('shows the name, member number, staff category and validity year', async () => {
    await openCard();

    for (const text of [
      'Nur Aisyah binti Rahman',
      'S10482',
      'Executive',
      `${member.cardValidYear}`,
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('lists only the dependants who are covered today', async () => {
    setToday('2027-01-08');
    const dependants = [
      buildDependant({ name: 'Hafiz bin Ismail' }),
      buildDependant({ name: 'Adam bin Hafiz', coverageEndDate: '2027-01-07' }),
      buildDependant({ name: 'Sofea binti Hafiz', coverageEndDate: '2027-01-08' }),
    ];

    await openCard({ profile: buildProfile({ dependants }) });

    expect(screen.getByText('Hafiz and Sofea')).toBeOnTheScreen();
  });

  test.each([
    [-1, true],
    [0, false],
  ])(
    'with a validity year offset of %i, has the expiry mark: %p',
    async (yearOffset, isExpired) => {
      const cardValidYear = member.cardValidYear + yearOffset;

      await openCard({ profile: buildProfile({ member: { ...member, cardValidYear } }) });

      expect(screen.queryByText('Expired') !== null).toBe(isExpired);
    },
  );

  test('loads on retry after a failure', async () => {
    mockApi('get', '/me', buildErrorResponse(500, 'server_error'));
    await renderApp();
    await pressControl('Card');
    await screen.findByText('We couldn’t load your card');
    mockApi('get', '/me', buildProfile());

    await pressControl('Try again');

    expect(await screen.findByText(VERIFICATION_CODE)).toBeOnTheScreen();
  });
});

describe('cache', () => {
  test('shows the card with its last update after an offline restart', async () => {
    const { services } = await openCard();
    await setOnline(services, false);

    await restartApp(services);
    await pressControl('Card');

    expect(await screen.findByText(VERIFICATION_CODE)).toBeOnTheScreen();
    expect(screen.getByText(/Offline\. Last updated/)).toBeOnTheScreen();
  });

  test('holds only the new card after a change of user', async () => {
    const { services } = await openCard();
    await pressControl('Home');
    await pressControl('Settings');
    await signOut();
    cannedData.profile = buildProfile({
      id: 'user-daniel',
      member: { ...member, cardVerificationCode: 'AAAABBBBCCCC', cardUrl: 'https://card.example' },
    });
    await submitCredentials();
    await screen.findByText('No claims yet');
    await setOnline(services, false);

    await restartApp(services);
    await pressControl('Card');

    expect(await screen.findByText('AAAA BBBB CCCC')).toBeOnTheScreen();
    expect(readStoredText(services)).not.toContain(member.cardVerificationCode);
  });
});

describe('brightness', () => {
  async function waitForBrightness(expectedBrightness: number) {
    await waitFor(async () => expect(await getBrightnessAsync()).toBe(expectedBrightness));
  }

  async function openCardAtFullBrightness() {
    await setBrightnessAsync(0.3);
    const app = await openCard({
      services: { ...createFakeServices(), screenBrightness: createScreenBrightness() },
    });
    await waitForBrightness(1);
    return app;
  }

  test('is restored when the tab is left', async () => {
    await openCardAtFullBrightness();

    await pressControl('Home');

    await waitForBrightness(0.3);
  });

  test.each(['inactive', 'background'] as const)(
    'is restored when the app is %s',
    async (state) => {
      const { services } = await openCardAtFullBrightness();

      act(() => services.appLifecycle.setState(state));

      await waitForBrightness(0.3);
    },
  );

  test('is raised again when the app returns', async () => {
    const { services } = await openCardAtFullBrightness();
    await act(async () => services.appLifecycle.setState('background'));

    act(() => services.appLifecycle.setState('active'));

    await waitForBrightness(1);
  });
});

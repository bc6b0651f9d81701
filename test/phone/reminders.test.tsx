import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { saveVaccination } from '@/store/commands/vaccinations';

import { enterForeground } from '../support/app-state';
import { setClock } from '../support/clock';
import {
  emitTapResponse,
  nativeChannels,
  nativeHandler,
  nativePermissions,
  nativeScheduler,
  resetNativeNotifications,
  setNativePermission,
  storeTapResponse,
} from '../support/native-notifications';
import { pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { openNativePicker, pickInstant } from './support/events';

// The adapter is loaded after its native modules have been mocked.
const { createNotificationService } = jest.requireActual('@/adapters/notifications');

// jest-expo imitates Expo Go, but the app runs only in a build of its own.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const VACCINATION = {
  id: 'first',
  date: '2026-06-01',
  vaccine: 'newcastle',
  batchNumber: 'ND-1',
  nextDoseDate: '2026-06-20',
};
const DOSE_TARGET = { kind: 'record', table: 'vaccinations', id: 'first' };

let pendingRequests;

beforeEach(() => {
  setClock('2026-06-10T10:00');
  pendingRequests = resetNativeNotifications();
});

function renderWithAdapter(initialUrl: string, vaccinations = []) {
  return renderApp({
    initialUrl,
    services: { notifications: createNotificationService() },
    seedStore: (store) =>
      Promise.all(vaccinations.map((vaccination) => store.execute(saveVaccination, vaccination))),
  });
}

async function enableEveningReminder() {
  await renderWithAdapter('/settings');
  await act(async () => fireEvent(screen.getByLabelText('Evening reminder'), 'valueChange', true));
}

test('acceptance 7: a next dose tomorrow schedules one notification at 09:00 tomorrow', async () => {
  await renderWithAdapter('/vaccination/new');
  await pickInstant('Next dose', '2026-06-11T12:00');
  await pressButton('Save');
  await waitFor(() => expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^reminder\.dose\./),
    expect.objectContaining({ title: 'Marek’s vaccine due today' }),
    { type: 'date', timestamp: Date.parse('2026-06-11T09:00-07:00'), channelId: 'reminders' },
  );
});

test('a channel exists at the time of the permission request, on Android only', async () => {
  const channelIds = [];
  nativeChannels.setNotificationChannelAsync.mockImplementationOnce(async (channelId) => {
    await new Promise((resolve) => setImmediate(resolve));
    channelIds.push(channelId);
  });
  let channelIdsAtRequest;
  nativePermissions.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIdsAtRequest = [...channelIds];
    return { granted: true };
  });
  await createNotificationService().requestPermission();
  expect(channelIdsAtRequest).toEqual(Platform.OS === 'android' ? ['reminders'] : []);
});

test('a reminder is presented while the app is in the foreground', async () => {
  createNotificationService();
  const notification = { request: { content: {} } };
  await act(async () => DeviceEventEmitter.emit('onHandleNotification', { id: 'a', notification }));
  expect(nativeHandler.handleNotificationAsync).toHaveBeenCalledWith(
    'a',
    expect.objectContaining({ shouldShowBanner: true }),
  );
});

test('deleting a vaccination cancels its notification and no other', async () => {
  pendingRequests.set('foreign', { identifier: 'foreign', content: {} });
  await renderWithAdapter('/vaccination/first', [VACCINATION]);
  await waitFor(() => expect(pendingRequests.size).toBe(2));
  await pressButton('Delete vaccination');
  await pressAlertButton('Delete');
  await waitFor(() => expect([...pendingRequests.keys()]).toEqual(['foreign']));
});

test('the evening reminder is scheduled at the time from the native picker', async () => {
  await enableEveningReminder();
  await pickInstant('Remind me at', '2026-06-10T20:15');
  await waitFor(() =>
    expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'reminder.evening.2026-06-10',
      expect.anything(),
      expect.objectContaining({ timestamp: Date.parse('2026-06-10T20:15-07:00') }),
    ),
  );
});

test('the evening reminder opens the native picker in time mode', async () => {
  await enableEveningReminder();

  expect((await openNativePicker('Remind me at')).mode).toBe('time');
});

describe('with permission denied', () => {
  beforeEach(async () => {
    setNativePermission('denied');
    await renderWithAdapter('/vaccinations', [VACCINATION]);
    await screen.findByText('Notifications are off');
  });

  test('the banner opens the system settings', async () => {
    await pressButton('Open phone settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('a later grant schedules the reminder on return to the foreground', async () => {
    expect(pendingRequests.size).toBe(0);
    setNativePermission('granted');
    await enterForeground();
    await waitFor(() => expect([...pendingRequests.keys()]).toEqual(['reminder.dose.first']));
  });
});

describe('a tap', () => {
  test('that launched the app opens the record', async () => {
    storeTapResponse(DOSE_TARGET);
    await renderWithAdapter('/', [VACCINATION]);
    expect(await screen.findByDisplayValue('ND-1')).toBeVisible();
  });

  test('is not delivered again to a later subscriber', () => {
    storeTapResponse(DOSE_TARGET);
    const { subscribeToTaps } = createNotificationService();
    const listener = jest.fn();
    const unsubscribeFunctions = [subscribeToTaps(listener), subscribeToTaps(listener)];
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    expect(listener.mock.calls).toEqual([[DOSE_TARGET]]);
  });

  test('opens its record above the editor of another', async () => {
    await renderWithAdapter('/(records)/vaccination/new', [VACCINATION]);
    await emitTapResponse(DOSE_TARGET);
    expect(await screen.findByDisplayValue('ND-1')).toBeVisible();
  });

  test('on an evening reminder launches the app on the day it was about', async () => {
    storeTapResponse({ kind: 'day', date: '2026-06-09' });
    await renderWithAdapter('/');
    expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });

  test('on an evening reminder after midnight resumes the app on the day it was about', async () => {
    await renderWithAdapter('/settings');
    jest.setSystemTime(new Date('2026-06-11T00:20'));
    await emitTapResponse({ kind: 'day', date: '2026-06-10' });
    await enterForeground();
    expect(await screen.findByRole('heading', { name: 'Yesterday' })).toBeVisible();
  });
});

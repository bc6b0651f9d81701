import { createReminderSync } from '@/features/reminders/reminder-sync';
import { logEgg, setDayTotal, undoLoggedEgg } from '@/store/commands/eggs';
import { replaceDataset } from '@/store/commands/dataset';
import { REMINDER_STATE } from '@/store/commands/reminders';
import { updateSettings } from '@/store/commands/settings';
import { deleteVaccination, saveVaccination } from '@/store/commands/vaccinations';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore, readDataset } from '../../../support/store';

const TODAY = '2026-06-10';

let store;
let flockId;
let sync;
let notifications;
let scheduledReminders;

/** The fake service resolves in microtasks, so every run has finished by the next macrotask. */
const waitForSync = () => new Promise((resolve) => setImmediate(resolve));

async function executeCommand(command, input?) {
  const output = await executeOrThrow(store, command, input);
  await waitForSync();
  return output;
}

const saveDose = (nextDoseDate: string) =>
  executeCommand(saveVaccination, { id: 'first', date: TODAY, vaccine: 'mareks', nextDoseDate });

beforeEach(async () => {
  setClock(`${TODAY}T10:00`);
  ({ store, flockId } = await openInitializedStore());
  scheduledReminders = new Map();
  notifications = {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'requestable'),
    listScheduledReminders: async () => [...scheduledReminders.values()],
    scheduleReminder: jest.fn(async (reminder) => scheduledReminders.set(reminder.id, reminder)),
    cancelReminder: async (id) => scheduledReminders.delete(id),
  };
  sync = createReminderSync(store, notifications);
  store.subscribe(sync.syncChangedReminders);
});

test('changing the date moves the one reminder', async () => {
  await saveDose('2026-06-11');
  await saveDose('2026-06-20');
  expect([...scheduledReminders.values()]).toMatchObject([
    { triggerAt: Date.parse('2026-06-20T16:00Z') },
  ]);
});

test('changing the date to a time that has passed cancels the reminder', async () => {
  await saveDose('2026-06-11');
  await saveDose(TODAY);
  expect(scheduledReminders.size).toBe(0);
});

test('replacing the records rebuilds the reminders', async () => {
  await saveDose('2026-06-11');
  const dataset = readDataset(store);
  await executeCommand(deleteVaccination, 'first');
  await executeCommand(replaceDataset, dataset);
  expect([...scheduledReminders.keys()]).toEqual(['dose.first']);
});

test('an unchanged reminder is not scheduled again', async () => {
  await saveDose('2026-06-11');
  await sync.syncReminders();
  expect(notifications.scheduleReminder).toHaveBeenCalledTimes(1);
});

test('a launch schedules a listed reminder again', async () => {
  await saveDose('2026-06-11');
  await createReminderSync(store, notifications).syncReminders();
  expect(notifications.scheduleReminder).toHaveBeenCalledTimes(2);
});

test('a deletion during a pending schedule call leaves no reminder', async () => {
  let finishScheduling;
  notifications.scheduleReminder.mockImplementationOnce(async (reminder) => {
    await new Promise((resolve) => (finishScheduling = resolve));
    scheduledReminders.set(reminder.id, reminder);
  });
  await saveDose('2026-06-11');
  await executeCommand(deleteVaccination, 'first');
  finishScheduling();
  await waitForSync();
  expect(scheduledReminders.size).toBe(0);
});

describe('a failed schedule call', () => {
  beforeEach(async () => {
    notifications.scheduleReminder.mockRejectedValueOnce(new Error('Failed to schedule.'));
    await saveDose('2026-06-11');
  });

  test('is reported', () => {
    expect(store.getDeviceState(REMINDER_STATE).hasSyncFailed).toBe(true);
  });

  test('is retried by the next run', async () => {
    await sync.syncReminders();
    expect(scheduledReminders.size).toBe(1);
    expect(store.getDeviceState(REMINDER_STATE).hasSyncFailed).toBe(false);
  });
});

describe('the permission prompt', () => {
  beforeEach(() => {
    notifications.getPermission.mockResolvedValue('requestable');
  });

  test('is not shown before there is a reminder', async () => {
    await sync.syncReminders();
    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is not shown again after it was declined', async () => {
    await saveDose('2026-06-11');
    await saveDose('2026-06-12');
    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

test('an egg causes no run while the evening reminder is off', async () => {
  await saveDose('2026-06-11');
  notifications.getPermission.mockClear();
  await executeCommand(logEgg);
  expect(notifications.getPermission).not.toHaveBeenCalled();
});

describe('with the evening reminder on', () => {
  const isScheduledToday = () => scheduledReminders.has(`evening.${TODAY}`);

  beforeEach(() => executeCommand(updateSettings, { eveningReminderTime: '19:00' }));

  test('a logged 0 cancels the reminder of that day only', async () => {
    await executeCommand(setDayTotal, { flockId, date: TODAY, total: 0 });
    expect(isScheduledToday()).toBe(false);
    expect(scheduledReminders.size).toBe(29);
  });

  test('undoing the only egg restores the reminder', async () => {
    await executeCommand(undoLoggedEgg, await executeCommand(logEgg));
    expect(isScheduledToday()).toBe(true);
  });

  test('the first egg after midnight cancels the reminder of the new day', async () => {
    await executeCommand(logEgg);
    jest.setSystemTime(new Date('2026-06-11T07:00'));
    await executeCommand(logEgg);
    expect(scheduledReminders.has('evening.2026-06-11')).toBe(false);
  });

  test('a second egg causes no run', async () => {
    await executeCommand(logEgg);
    notifications.getPermission.mockClear();
    await executeCommand(logEgg);
    expect(notifications.getPermission).not.toHaveBeenCalled();
  });

  test('turning it off cancels every evening', async () => {
    await executeCommand(updateSettings, { eveningReminderTime: null });
    expect(scheduledReminders.size).toBe(0);
  });
});

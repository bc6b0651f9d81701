import { act, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Alert, Linking } from 'react-native';

import { createPhotoService } from '@/adapters/photos';
import type { FileService } from '@/services/files';
import { addBird } from '@/store/commands/birds';
import { setDeviceState } from '@/store/commands/settings';
import { PHOTO_EDITOR_PATH_STATE, RECOVERED_PHOTO_STATE } from '@/store/photo-recovery';

import { pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { executeOrThrow } from '../support/store';
import { typeText } from './support/events';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-id' }));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

// The picker reports a size of 0 when the system provides none.
const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/picked.heic', width: 0, height: 0 }],
};

const picker = ImagePicker as unknown as Record<keyof typeof ImagePicker, jest.Mock>;
const copyFromUri = jest.fn();
const photos = createPhotoService({ copyFromUri } as unknown as FileService);

function mockDecodedImage(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg' }));
  const resize = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release: jest.fn() });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync, release: jest.fn() } as never);
  return { resize, saveAsync };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockDecodedImage(4_032, 3_024);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  picker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  picker.getPendingResultAsync.mockResolvedValue(null);
});

describe('the photo adapter', () => {
  test.each([
    [4_032, 3_024, [[{ width: 1_280 }]]],
    [3_024, 4_032, [[{ height: 1_280 }]]],
    [800, 600, []],
  ])('a photo of %d by %d is resized with %j', async (width, height, expectedCalls) => {
    const { resize } = mockDecodedImage(width, height);
    await photos.pickPhoto('library');
    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  test('a small photo is still re-encoded as JPEG', async () => {
    const { saveAsync } = mockDecodedImage(800, 600);
    await photos.pickPhoto('library');
    expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  });

  test('the re-encoded file is copied into the photo directory', async () => {
    await photos.pickPhoto('camera');
    expect(copyFromUri).toHaveBeenCalledWith('file:///cache/encoded.jpg', 'photos', 'photo-id.jpg');
  });

  test('the library requests no camera permission', async () => {
    await photos.pickPhoto('library');
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a cancelled picker is reported as cancelled', async () => {
    picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickPhoto('camera')).toEqual({ status: 'cancelled' });
  });
});

describe('the photo field', () => {
  const renderEditor = () => renderApp({ initialUrl: '/birds/new/edit', services: { photos } });

  test('a denied camera is replaced by an explanation', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderEditor();
    await pressButton('Take photo');
    expect(screen.getByText('The camera is off for this app')).toBeOnTheScreen();
    expect(screen.queryByText('Take photo')).toBeNull();
  });

  test('a denied camera links to the system settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderEditor();
    await pressButton('Take photo');
    await pressButton('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('Save waits for a photo that is still being processed', async () => {
    let resolveCopy = () => {};
    copyFromUri.mockReturnValueOnce(new Promise<void>((resolve) => (resolveCopy = resolve)));
    const { store } = await renderEditor();
    await typeText('Name', 'Hazel');
    await pressButton('Choose photo');
    await pressButton('Save');
    await act(async () => resolveCopy());
    expect(store.listRecords('birds')).toMatchObject([{ photoUri: 'photo-id.jpg' }]);
  });

  test('opening the camera stores the path of the editor', async () => {
    const { store } = await renderEditor();
    await pressButton('Take photo');
    expect(store.getDeviceState(PHOTO_EDITOR_PATH_STATE)).toBe('/birds/new/edit');
  });
});

describe('after the system killed the process while the camera was open', () => {
  async function relaunchApp() {
    picker.getPendingResultAsync.mockResolvedValueOnce(PICKER_RESULT);
    const { store } = await renderApp({
      services: { photos },
      async seedStore(seededStore, flockId) {
        const { id } = await executeOrThrow(seededStore, addBird, { flockId, name: 'Hazel' });
        await seededStore.execute(setDeviceState, {
          key: PHOTO_EDITOR_PATH_STATE,
          value: `/birds/${id}/edit`,
        });
      },
    });
    await waitFor(() => expect(Alert.alert).toHaveBeenCalled());
    return store;
  }

  test('the photo can be saved from the editor that took it', async () => {
    const store = await relaunchApp();
    await pressAlertButton('Add it now');
    await pressButton('Use this photo');
    await pressButton('Save');
    expect(store.listRecords('birds')).toMatchObject([{ name: 'Hazel', photoUri: 'photo-id.jpg' }]);
  });

  test('Later keeps the photo in the device state', async () => {
    const store = await relaunchApp();
    await pressAlertButton('Later');
    expect(store.getDeviceState(RECOVERED_PHOTO_STATE)).toBe('photo-id.jpg');
  });
});

import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const { NativeModulesProxy } = jest.requireMock('expo-modules-core');

// jest-expo has no mocks of these modules, and expo-notifications requires them on import.
NativeModulesProxy.ExpoNotificationChannelGroupManager = {};
NativeModulesProxy.ExpoNotificationChannelManager = { setNotificationChannelAsync: jest.fn() };

/** The mocks of the native modules behind expo-notifications. */
export const {
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationPermissionsModule: nativePermissions,
  ExpoNotificationChannelManager: nativeChannels,
  ExpoNotificationsEmitter: nativeEmitter,
  ExpoNotificationsHandlerModule: nativeHandler,
} = NativeModulesProxy;

const PERMISSION_RESPONSES = {
  // Android 13 reports `denied` until notifications are enabled.
  notAsked: {
    status: Platform.OS === 'android' ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
  },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

export function setNativePermission(permission: keyof typeof PERMISSION_RESPONSES) {
  nativePermissions.getPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[permission]);
}

/** Android returns the content's `data` as JSON text. */
function serializeRequest(identifier: string, { data, ...content }) {
  const dataField = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { identifier, content: { ...content, ...dataField } };
}

/** Stores a tap on a reminder as the native module's last response, and returns that response. */
export function storeTapResponse(target) {
  const request = serializeRequest('reminder.tapped', { data: { reminder: { target } } });
  const response = { notification: { request } };
  nativeEmitter.getLastNotificationResponse.mockReturnValue(response);
  return response;
}

export function emitTapResponse(target) {
  const response = storeTapResponse(target);
  return act(async () => DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response));
}

/** Resets the native modules to a fresh install. Returns the pending requests by identifier. */
export function resetNativeNotifications() {
  const pendingRequests = new Map();
  jest.clearAllMocks();
  setNativePermission('notAsked');
  nativePermissions.requestPermissionsAsync.mockImplementation(async () => {
    setNativePermission('granted');
    return PERMISSION_RESPONSES.granted;
  });
  nativeScheduler.scheduleNotificationAsync.mockImplementation(async (identifier, content) => {
    pendingRequests.set(identifier, serializeRequest(identifier, content));
    return identifier;
  });
  nativeScheduler.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests.delete(identifier);
  });
  nativeScheduler.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  nativeEmitter.getLastNotificationResponse.mockReturnValue(null);
  nativeEmitter.clearLastNotificationResponse.mockImplementation(() => {
    nativeEmitter.getLastNotificationResponse.mockReturnValue(null);
  });
  return pendingRequests;
}

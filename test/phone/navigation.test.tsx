import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  Alert,
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
} from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

import { LIGHT_COLORS } from '@/ui/theme';

import { pressAlertButton, pressButton, renderApp } from '../support/render-app';
import { typeText } from './support/events';

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

/** Presses Android's back button, or completes the swipe that iOS cancels on a guarded screen. */
function performSystemBack() {
  return act(async () => {
    if (Platform.OS === 'android') {
      const [, handleBackPress] = jest.mocked(BackHandler.addEventListener).mock.lastCall;
      handleBackPress();
    } else {
      const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
      topScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    }
  });
}

function showKeyboard(screenY: number) {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
}

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener');
});

describe('going back from a changed form', () => {
  beforeEach(async () => {
    await renderApp({ initialUrl: '/flock' });
    await pressButton('Add bird');
    await typeText('Name', 'Hazel');
    await performSystemBack();
  });

  test('asks first, and keeps the typed text', () => {
    expect(jest.mocked(Alert.alert).mock.lastCall[0]).toBe('Discard your changes?');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hazel');
  });

  test('leaves the form after Discard', async () => {
    await pressAlertButton('Discard');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('an open sheet', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton(/switch flock/);
    await screen.findByRole('heading', { name: 'Your flocks' });
  });

  test('closes on the back button', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(queryHeading('Your flocks')).toBeNull();
  });

  test('closes when another screen opens', async () => {
    await act(async () => router.navigate('/records'));
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

test('a toast moves above the keyboard', async () => {
  await renderApp();
  await pressButton('Log an egg');
  await screen.findByTestId('toast');
  const [messageArea] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .find((view) => within(view).queryByTestId('toast'))
    .findAllByType('View');
  const layoutEvent = { persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 750 } } };
  await act(async () => messageArea.props.onLayout(layoutEvent));
  await showKeyboard(500);
  expect(messageArea).toHaveStyle({ paddingBottom: 250 });
});

test('the native stack has the background color of the theme', async () => {
  await renderApp();
  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle).toEqual({
    backgroundColor: LIGHT_COLORS.background,
  });
});

describe('a screen that throws while rendering', () => {
  const ERROR_TITLE = 'This screen couldn’t be shown';
  let listMoneyEntries: jest.SpyInstance;
  let logError: jest.SpyInstance;

  beforeEach(async () => {
    logError = jest.spyOn(console, 'error').mockImplementation();
    listMoneyEntries = jest
      .spyOn(jest.requireActual('@/domain/money-records'), 'listMoneyEntries')
      .mockImplementation(() => {
        throw new Error('Injected render error.');
      });
    await renderApp({ initialUrl: '/money' });
    await screen.findByText(ERROR_TITLE);
  });

  afterEach(() => {
    listMoneyEntries.mockRestore();
    logError.mockRestore();
  });

  test('does not stop the egg button', async () => {
    await pressButton('Log an egg');

    expect(await screen.findByText('Egg 1 today')).toBeOnTheScreen();
  });

  test('can be closed with Back', async () => {
    await pressButton('Back');

    expect(queryHeading('Records')).toBeVisible();
  });

  test('renders again after "Try again"', async () => {
    listMoneyEntries.mockRestore();

    await pressButton('Try again');

    expect(queryHeading('Money')).toBeVisible();
  });
});

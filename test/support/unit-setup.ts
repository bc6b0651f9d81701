import { releaseTestResources } from './store';

// TinyBase's persister imports this native module for a listener that the store never starts.
jest.mock('expo-sqlite', () => ({}));

afterEach(async () => {
  jest.useRealTimers();
  await releaseTestResources();
});

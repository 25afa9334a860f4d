import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Starts a process whose launch action is `initial`. Only the storage is that of the last one. */
async function launchApp(initial) {
  const setItems = jest.fn();
  const listener = jest.fn();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-quick-actions', () => ({ initial, setItems, addListener: jest.fn() }));
  const { nativeSosShortcut } = jest.requireActual('../nativeSosShortcut');

  // Twice, as when the effect runs again.
  nativeSosShortcut.addListener(listener);
  nativeSosShortcut.addListener(listener);
  await nativeSosShortcut.setLabels({ title: 'SOS', subtitle: 'Send SOS' });
  await new Promise((resolve) => setTimeout(resolve, 0));
  return { listener, publishedAction: setItems.mock.lastCall[0][0] };
}

test('a launch from the shortcut is delivered once', async () => {
  const { publishedAction } = await launchApp();

  const { listener } = await launchApp(publishedAction);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a launch that repeats the previous intent is not delivered', async () => {
  const { publishedAction } = await launchApp();
  await launchApp(publishedAction);

  const { listener } = await launchApp(publishedAction);

  expect(listener).not.toHaveBeenCalled();
});

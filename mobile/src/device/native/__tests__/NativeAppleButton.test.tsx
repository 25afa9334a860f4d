import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/store/settingsStore';

import { NativeAppleButton } from '../NativeAppleButton';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  AppleAuthenticationButtonStyle: { WHITE: 'white', BLACK: 'black' },
  AppleAuthenticationButtonType: { CONTINUE: 'continue' },
}));

test.each([
  ['light', 'black'],
  ['dark', 'white'],
])('the %s theme gets the %s Continue button', (themePreference, buttonStyle) => {
  useSettingsStore.setState({ themePreference });

  render(<NativeAppleButton height={48} onPress={jest.fn()} />);

  expect(screen.root.props).toMatchObject({ buttonType: 'continue', buttonStyle });
});

import { sendSMSAsync } from 'expo-sms';
import { Linking } from 'react-native';

import type { Telephony } from '../SafetyDevices';

export const nativeTelephony: Telephony = {
  async openSmsComposer(phoneE164, text) {
    await sendSMSAsync(phoneE164, text);
  },

  async openDialer(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber}`);
  },
};

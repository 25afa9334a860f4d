import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { AddressBook } from '../SafetyDevices';

export const nativeAddressBook: AddressBook = {
  async pickEntry() {
    const permission = await requestPermissionsAsync();
    if (!permission.granted) return 'denied';
    const contact = await Contact.presentPicker();
    if (!contact) return 'cancelled';
    try {
      const phones = await contact.getPhones();
      return {
        name: await contact.getFullName(),
        phoneNumbers: phones.flatMap(({ number }) => number ?? []),
      };
    } catch (error) {
      // With limited access, the iOS picker also lists contacts that the app may not read.
      if (permission.accessPrivileges === 'limited') return 'denied';
      throw error;
    }
  },
};

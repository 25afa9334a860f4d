import { emergencyContactSchema, type EmergencyContact } from '@kelok/core';
import { z } from 'zod';

import type { FileStore } from '@/device/FileStore';
import { FileBackedStore } from '@/storage/FileBackedStore';

/**
 * The contacts that the server has, or null until they have been loaded once on this phone. Unlike
 * the query cache, it outlives a 401 and an app update.
 */
export class EmergencyContactCache extends FileBackedStore<EmergencyContact[] | null> {
  constructor(files: FileStore) {
    super(files, 'emergency-contacts.json', z.array(emergencyContactSchema), null);
  }

  updateContacts(update: (contacts: EmergencyContact[]) => EmergencyContact[]): Promise<void> {
    return this.writeValue(update(this.getValue() ?? []));
  }
}

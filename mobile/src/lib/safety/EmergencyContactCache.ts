import { emergencyContactSchema, type EmergencyContact } from '@kelok/core';
import { z } from 'zod';
import { createStore } from 'zustand';

import type { FileStore } from '@/device/FileStore';
import { logError } from '@/lib/logError';
import { JsonFile } from '@/storage/JsonFile';

const fileSchema = z.object({ version: z.literal(1), contacts: z.array(emergencyContactSchema) });

/** The contacts that the server has. Unlike the query cache, it outlives a 401 and an app update. */
export class EmergencyContactCache {
  /** `contacts` is null until the list has been loaded once on this phone. */
  readonly store = createStore<{ contacts: EmergencyContact[] | null }>(() => ({ contacts: null }));
  private readonly file: JsonFile<z.infer<typeof fileSchema>>;

  constructor(files: FileStore) {
    this.file = new JsonFile(files, 'emergency-contacts.json', fileSchema);
  }

  async restore(): Promise<void> {
    this.store.setState({ contacts: (await this.file.tryRead())?.contacts ?? null });
  }

  async updateContacts(
    update: (contacts: EmergencyContact[]) => EmergencyContact[],
  ): Promise<void> {
    const contacts = update(this.store.getState().contacts ?? []);
    this.store.setState({ contacts });
    await this.file
      .write({ version: 1, contacts })
      .catch((error: unknown) => logError('cannot store the emergency contacts', error));
  }
}

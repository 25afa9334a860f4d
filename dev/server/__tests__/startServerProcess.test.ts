import { expect, test } from 'vitest';

import { startServerProcess } from '../startServerProcess';

test('rejects with the output of a process that exits before it listens', async () => {
  const server = startServerProcess(['--eval', 'throw new Error("DATABASE_URL is not set")'], {});

  await expect(server).rejects.toThrow('DATABASE_URL is not set');
});

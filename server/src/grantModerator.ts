import { parseArgs } from 'node:util';

import { configSchema, parseEnvironment } from './config';
import { connectDatabase } from './db/connectDatabase';
import { setRole } from './features/moderation/setRole';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { revoke: { type: 'boolean' } },
  });
  const [username] = positionals;
  if (!username || positionals.length > 1) {
    throw new Error('Usage: npm run moderator:grant -- <username> [--revoke]');
  }

  const { DATABASE_URL } = parseEnvironment(configSchema.pick({ DATABASE_URL: true }), process.env);
  const role = values.revoke ? 'rider' : 'moderator';
  const db = await connectDatabase(DATABASE_URL, 1);
  await setRole(db, username, role).finally(() => db.destroy());
  console.log(`${username} now has the role ${role}`);
});

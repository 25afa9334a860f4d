import { getDatabaseUrl } from './databases';
import { startServerWithFakes } from './startServerWithFakes';

// The entry point of the child process of `forkServer`. It ends with its parent.
process.on('disconnect', () => process.exit());
void startServerWithFakes({ DATABASE_URL: getDatabaseUrl() }).then(({ url }) =>
  process.send?.(url),
);

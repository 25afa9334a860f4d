import { expect } from '@jest/globals';

/** An append keeps the old content; any other write truncates the file first. */
function listTornContents(oldContent, content) {
  const keptLength = content.startsWith(oldContent) ? oldContent.length : 0;
  const halfLength = Math.floor((keptLength + content.length) / 2);
  return [keptLength, halfLength, content.length - 1].map((length) => content.slice(0, length));
}

/**
 * Runs `runWrites` and copies the disk during and after each write. Then restarts the app on each
 * copy and calls `checkRecovery` with what `captureState` returned at the moment of that copy.
 */
export async function killAtEveryWrite(phone, { runWrites, captureState, checkRecovery }) {
  const { disk } = phone;
  const killPoints = [];
  const addKillPoint = () => killPoints.push({ disk: new Map(disk), state: captureState?.() });
  disk.set = (path, content) => {
    for (const written of [...listTornContents(disk.get(path) ?? '', content), content]) {
      Map.prototype.set.call(disk, path, written);
      addKillPoint();
    }
  };
  disk.delete = (path) => Map.prototype.delete.call(disk, path) && addKillPoint();

  await runWrites(phone.accountRuntime);

  expect(killPoints.length).toBeGreaterThan(0);
  for (const killPoint of [...killPoints]) {
    phone.disk = killPoint.disk;
    await phone.restartApp();
    await checkRecovery(phone.accountRuntime, killPoint.state);
  }
}

import { createSignedInPhone } from '../../../../test/TestPhone';
import { createRideUpload } from '../createRideUpload';
import { enqueueRideUpdate } from '../queuedUploads';
import { createRideOperation } from '../rideOperations';

const FIELDS = { title: 'Commute', difficulty: 'easy', terrain: 'paved', visibility: 'public' };

async function recordOffline() {
  const phone = await createSignedInPhone();
  await phone.setState({ isOnline: false });
  await phone.accountRuntime.recorder.start();
  await phone.accountRuntime.recorder.stop();
  return phone;
}

function saveRide({ recorder, outbox }) {
  return recorder.finish((ride) =>
    outbox.enqueue(createRideOperation, ride.rideId, createRideUpload(ride, FIELDS)),
  );
}

test('a ride made private before its upload is uploaded as private', async () => {
  const { accountRuntime } = await recordOffline();
  const { outbox, recorder } = accountRuntime;
  const { rideId } = recorder.store.getState().ride;
  await saveRide(accountRuntime);

  await enqueueRideUpdate(outbox, rideId, { ...FIELDS, visibility: 'private' });

  expect(outbox.listEntries(rideId)[0].payload.visibility).toBe('private');
});

test('a recording cannot be resumed after a kill once its upload is queued', async () => {
  const phone = await recordOffline();
  jest.spyOn(phone.accountRuntime.files, 'moveFile').mockRejectedValueOnce(new Error('killed'));
  await expect(saveRide(phone.accountRuntime)).rejects.toThrow('killed');

  await phone.restartApp();

  expect(phone.accountRuntime.recorder.store.getState().ride).toBeNull();
});

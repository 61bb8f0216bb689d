import { randomUUID } from 'node:crypto';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { startAppServices } from '@application/app-services';
import { createSuccess } from '@core/result';
import { putRow } from '@domain/household/row-change';
import { createDeviceCamera } from '@infrastructure/camera/device-camera';
import { openAppInstance } from '@infrastructure/sync/__fixtures__/app-instance';
import { FakeRemote, FakeServer } from '@infrastructure/sync/__fixtures__/fake-server';
import { AppRoot } from '@presentation/bootstrap/app-root';
import { createDemoKitchen } from '../../dev/demo-kitchen/demo-kitchen';

const USER = { id: 'user-1', email: 'cook@example.com', displayName: null };
const BOX = { x: 0.1, y: 0.1, width: 0.3, height: 0.3 };
const RECOGNITION = {
  detections: [
    {
      name: 'kohlrabi',
      quantity: 2,
      unit: 'pcs',
      confidence: 0.9,
      kept: true,
      boxes: [BOX],
      alternatives: [],
      isFromLabel: false,
    },
  ],
  unnamedObjects: [{ box: BOX, guesses: [] }],
};

const openRepositories = [];
afterEach(() => Promise.all(openRepositories.splice(0).map((repository) => repository.close())));

function createObserver(value) {
  return (listener) => {
    listener(value);
    return () => {};
  };
}

export async function pressControl(label) {
  await fireEventAsync.press(await screen.findByLabelText(label));
}

/** Renders the whole app at `path`, on the real sync engine with in-memory storage and server. */
export async function renderApp({
  path = '',
  user = USER,
  rows = createDemoKitchen(),
  isOnline = true,
} = {}) {
  const repository = await openAppInstance(new FakeRemote(new FakeServer()), { isOnline });
  openRepositories.push(repository);
  await repository.commitChanges(
    Object.entries(rows).flatMap(([collection, list]) => list.map((row) => putRow(collection, row))),
  );

  const services = await startAppServices({
    alarms: { requestPermission: async () => true, scheduleAlarm: async () => {} },
    auth: { observeUser: createObserver(user) },
    camera: { ...createDeviceCamera(), pickPhoto: async () => 'file:///photo.jpg' },
    connectivity: { observeOnline: createObserver(isOnline) },
    photoFiles: {
      deleteLeftovers: () => {},
      loadPhoto: async () => ({ base64: 'AAAA', width: 4, height: 3 }),
    },
    photoScanner: { scanPhoto: async () => createSuccess(RECOGNITION) },
    preferences: { getItem: async () => null, setItem: async () => {} },
    createId: randomUUID,
    getTimeZone: () => null,
    openRepository: async () => repository,
  });

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`rummage://${path}`);
  await renderAsync(<AppRoot pendingServices={Promise.resolve(services)} />);
}

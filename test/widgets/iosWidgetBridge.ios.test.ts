import { ExtensionStorage } from '@bacons/apple-targets';

import { createFileInbox } from '../../src/services/widgets/fileInbox';
import { createIosWidgetBridge } from '../../src/services/widgets/iosWidgetBridge';
import { buildSnapshot } from './snapshotBuilders';
import { readSwiftSource } from './swiftModel';

const mockUserDefaults = new Map<string, string>();

jest.mock('expo-application', () => ({ applicationId: 'app.yeartile.dev' }));
jest.mock('../../src/services/widgets/fileInbox');
jest.mock('expo-file-system', () => ({
  Paths: { appleSharedContainers: { 'group.app.yeartile.dev': '/container' } },
  Directory: jest.fn((...segments: string[]) => ({ uri: segments.join('/') })),
}));
jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn(() => mockUserDefaults),
    { reloadWidget: jest.fn() },
  ),
}));

const update = { snapshot: buildSnapshot([]), content: null, selections: {}, validMilliseconds: 0 };

function readSwiftConstant(name: string) {
  return new RegExp(`${name} = "(\\w+)"`).exec(readSwiftSource('Model/SharedStore.swift'))?.[1];
}

beforeEach(() => {
  mockUserDefaults.clear();
  jest.clearAllMocks();
});

it('stores the snapshot under the key that the extension reads', async () => {
  await createIosWidgetBridge().publish(update);
  expect([...mockUserDefaults]).toEqual([
    [readSwiftConstant('snapshotKey'), JSON.stringify(update.snapshot)],
  ]);
});

it('imports from the directory that the extension writes', () => {
  createIosWidgetBridge();
  expect(createFileInbox).toHaveBeenCalledWith({
    uri: `/container/${readSwiftConstant('inboxDirectoryName')}`,
  });
});

it('does not reload the widgets for an unchanged snapshot', async () => {
  const bridge = createIosWidgetBridge();
  await bridge.publish(update);
  await bridge.publish(update);
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceWidgetContainer } from './widgetContainer';
import appContract from '../../../fixtures/widget/app-contract.json';

// jest-expo backs expo-file-system with an in-memory file system. The .tsx extension runs these tests on both platforms.
const appGroupDirectory = Paths.cache;
const widgetDirectory = new Directory(Platform.OS === 'ios' ? appGroupDirectory : Paths.document, 'widget');
const container = createDeviceWidgetContainer();

function writeIntentFile(fileName: string, text: string) {
  const file = new File(widgetDirectory, 'intents', fileName);
  file.create({ intermediates: true });
  file.write(text);
}

beforeEach(() => {
  jest.spyOn(Paths, 'appleSharedContainers', 'get').mockReturnValue({ [appContract.appGroupId]: appGroupDirectory });
  if (widgetDirectory.exists) widgetDirectory.delete();
});

describe('the device widget container', () => {
  it('replaces snapshot.json and leaves no other file', async () => {
    await container.writeSnapshot('first');
    await container.writeSnapshot('second');

    expect(widgetDirectory.list().map((entry) => entry.name)).toEqual(['snapshot.json']);
    expect(await new File(widgetDirectory, 'snapshot.json').text()).toBe('second');
  });

  it('lists no intents before the widget has created their directory', async () => {
    expect(await container.listIntentFiles()).toEqual([]);
  });

  it('reads an intent file', async () => {
    writeIntentFile('1-a.json', 'text');

    expect(await container.readIntentFile('1-a.json')).toBe('text');
  });

  it('deletes only the named intent file', async () => {
    writeIntentFile('1-a.json', '');
    writeIntentFile('2-b.json', '');

    await container.deleteIntentFile('1-a.json');

    expect(await container.listIntentFiles()).toEqual(['2-b.json']);
  });
});

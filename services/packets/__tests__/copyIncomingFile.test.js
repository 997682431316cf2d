import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { writeInboxFile } from '../../../dev/testing/packets';
import { copyIncomingFile } from '../incomingFiles';

const CONTENT = Uint8Array.of(1, 2, 3);

let fileSystem;
let inboxUri;
let sourceUri;

beforeEach(async () => {
  ({ fileSystem } = await createTestRuntime());
  inboxUri = `${fileSystem.documentDirectory}Inbox/`;
  sourceUri = await writeInboxFile({ fileSystem }, CONTENT);
});

function copyWithOverrides(overrides) {
  return copyIncomingFile({ fileSystem: { ...fileSystem, ...overrides } }, sourceUri);
}

describe('copyIncomingFile', () => {
  it('rejects a file over 300 MB without copying it', async () => {
    const copyFile = jest.fn();

    const result = copyWithOverrides({ getFileSize: () => 300_000_001, copyFile });

    await expect(result).rejects.toThrow('300 MB');
    expect(copyFile).not.toHaveBeenCalled();
  });

  it('deletes a rejected file from the iOS Inbox', async () => {
    await expect(copyWithOverrides({ getFileSize: () => 300_000_001 })).rejects.toThrow();

    expect(await fileSystem.listDirectory(inboxUri)).toEqual([]);
  });

  it('copies a file whose size cannot be read', async () => {
    const getFileSize = () => {
      throw new Error('The content provider has no size column');
    };

    expect(await fileSystem.readBytes(await copyWithOverrides({ getFileSize }))).toEqual(CONTENT);
  });
});

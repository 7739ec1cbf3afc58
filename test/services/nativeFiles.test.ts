import { Directory, File } from 'expo-file-system';

import { createNativeFilesService } from '@/services/files/createNativeFilesService';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: { pickFileAsync: jest.fn() },
}));

const pickFileMock = jest.mocked(File.pickFileAsync);
const pickDirectoryMock = jest.mocked(Directory.pickDirectoryAsync);
const service = createNativeFilesService();
const TEXT_FILE = { name: 'pins.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

describe('pickFile', () => {
  it.each([
    [2, 2],
    [null, 0],
  ])('maps the native size %s to %i', async (size, expected) => {
    pickFileMock.mockResolvedValue({ canceled: false, result: { size } });

    expect(await service.pickFile()).toMatchObject({ sizeBytes: expected });
  });

  it('reads the bytes of the picked file', async () => {
    const bytes = new Uint8Array([1, 2]);
    pickFileMock.mockResolvedValue({
      canceled: false,
      result: { size: 2, bytes: async () => bytes },
    });

    const file = await service.pickFile();

    expect(await file.readBytes()).toBe(bytes);
  });

  it('resolves with null after a cancel', async () => {
    pickFileMock.mockResolvedValue({ canceled: true, result: null });

    expect(await service.pickFile()).toBeNull();
  });
});

describe('saveFile', () => {
  function mockDirectory(write = jest.fn()) {
    const file = { write, delete: jest.fn() };
    const createFile = jest.fn(() => file);
    pickDirectoryMock.mockResolvedValue({ createFile });
    return { createFile, file };
  }

  it('writes a new file in the picked directory', async () => {
    const { createFile, file } = mockDirectory();

    expect(await service.saveFile(TEXT_FILE)).toBe(true);
    expect(createFile).toHaveBeenCalledWith('pins.gpx', 'application/gpx+xml');
    expect(file.write).toHaveBeenCalledWith('<gpx/>');
  });

  it('deletes the incomplete file after a failed write', async () => {
    const { file } = mockDirectory(() => {
      throw new Error('ENOSPC');
    });

    await expect(service.saveFile(TEXT_FILE)).rejects.toThrow('ENOSPC');
    expect(file.delete).toHaveBeenCalled();
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves with false for the code %s',
    async (code) => {
      pickDirectoryMock.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await service.saveFile(TEXT_FILE)).toBe(false);
    },
  );

  it('rejects for any other picker error', async () => {
    pickDirectoryMock.mockRejectedValue(
      Object.assign(new Error('Busy'), { code: 'ERR_PICKING_IN_PROGRESS' }),
    );

    await expect(service.saveFile(TEXT_FILE)).rejects.toThrow('Busy');
  });
});

import RNFS from 'react-native-fs';
import { clearTemporaryFiles, removeTemporaryFile } from './temporaryFiles';

jest.mock('react-native-fs', () => ({
  TemporaryDirectoryPath: '/cache',
  CachesDirectoryPath: '/cache',
  readDir: jest.fn(),
  unlink: jest.fn(),
  exists: jest.fn(),
}));

function setCacheEntry(name: string) {
  jest.mocked(RNFS.readDir).mockResolvedValue([{ name, path: `/cache/${name}` }]);
}

beforeEach(() => jest.mocked(RNFS.unlink).mockReset());

describe('clearTemporaryFiles', () => {
  it.each([
    '6F9619FF-8B86-D011-B42D-00C04FC964FF.jpeg',
    'VisionCamera_8412.jpg',
    'rn_image_picker_lib_temp_6f9619ff.jpg',
    'ImageManipulator',
    'GLView',
  ])('removes %s', async name => {
    setCacheEntry(name);

    await clearTemporaryFiles();

    expect(jest.mocked(RNFS.unlink).mock.calls).toEqual([[`/cache/${name}`]]);
  });

  it('keeps an unpacked face model', async () => {
    setCacheEntry('ExponentAsset-0123456789abcdef0123456789abcdef.tflite');

    await clearTemporaryFiles();

    expect(RNFS.unlink).not.toHaveBeenCalled();
  });
});

describe('removeTemporaryFile', () => {
  it('resolves for a file that is already gone', async () => {
    jest.mocked(RNFS.unlink).mockRejectedValue(new Error('File does not exist'));
    jest.mocked(RNFS.exists).mockResolvedValue(false);

    await expect(removeTemporaryFile('file:///cache/a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    jest.mocked(RNFS.unlink).mockRejectedValue(new Error('EPERM'));
    jest.mocked(RNFS.exists).mockResolvedValue(true);

    await expect(removeTemporaryFile('file:///cache/a.jpg')).rejects.toThrow('EPERM');
  });
});

import { isStorageFullError } from './files';

describe('isStorageFullError', () => {
  it.each([
    ['an Android write', 'write failed: ENOSPC (No space left on device)'],
    ['an iOS copy', '“a.jpg” couldn’t be copied to “photos” because there isn’t enough space.'],
    ['an iOS write', 'You can’t save the file “a.jpg” because the volume “User” is out of space.'],
    ['SQLite', 'Error code 13: database or disk is full'],
  ])('recognises the message of %s', (_source, message) => {
    expect(isStorageFullError(new Error(message))).toBe(true);
  });

  it('does not match another file error', () => {
    expect(isStorageFullError(new Error('ENOENT: no such file or directory'))).toBe(false);
  });
});

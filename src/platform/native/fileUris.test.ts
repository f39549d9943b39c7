import { convertPathToUri, convertUriToPath } from './fileUris';

describe('file URIs', () => {
  it('escapes the characters that a URL parser would misread', () => {
    expect(convertPathToUri('/Users/Zoë B/#1?.jpg')).toBe('file:///Users/Zo%C3%AB%20B/%231%3F.jpg');
  });

  it('restores the path from its URI', () => {
    const path = '/Users/Zoë B/100%/photo.jpg';

    expect(convertUriToPath(convertPathToUri(path))).toBe(path);
  });

  it('refuses a URI of another scheme', () => {
    expect(() => convertUriToPath('content://media/1')).toThrow('must start with file://');
  });
});

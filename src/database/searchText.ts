/** Lower-case letters that Unicode decomposition leaves whole. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENTS = /[\u0300-\u036f]|[\u0591-\u05c7]|[\u064b-\u065f]/g;
/** Apostrophes, and the invisible direction marks that a pasted contact carries. */
const IGNORED_CHARACTERS = /['’ʼ`\u200e\u200f\u202a-\u202e]/g;
const SEPARATORS = /[\s,\-‐–—]+/g;

/** Folds letter case, accents and separators. Apply it to both stored text and queries. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(IGNORED_CHARACTERS, '')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Returns the normalised words of `query`. Match them with `instr`, which has no wildcards. */
export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

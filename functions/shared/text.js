// Unicode decomposition leaves these letters unchanged.
const LETTER_EQUIVALENTS = { đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', þ: 'th' };

/**
 * Returns `text` as lowercase words without accents, separated by single spaces. Apostrophes are
 * removed and other punctuation separates words: 'Đông’s Po-Boy' → 'dongs po boy'.
 */
export function normalizeText(text) {
  return text
    .replace(/['‘’ʼ`´™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[đðħıłøæœßþ]/g, (letter) => LETTER_EQUIVALENTS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

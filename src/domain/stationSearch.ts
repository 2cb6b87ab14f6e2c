export interface SearchableStation {
  id: string;
  name: string;
  departureCount: number;
}

const WORD_SEPARATOR = /[^a-z0-9]+/;

/** Lower-cases `text` and removes its diacritics. The result has the length of the NFC input. */
function removeDiacritics(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
}

function splitWords(text: string): string[] {
  return removeDiacritics(text).split(WORD_SEPARATOR).filter(Boolean);
}

interface NameIndex {
  /** The name's words, and the initials ("gk") of those after the first. */
  words: string[];
  /** The whole name, with "đ" as "d" and as "dj". */
  spellings: string[];
}

function buildNameIndex(name: string): NameIndex {
  const words = splitWords(name);
  const digraphWords = splitWords(name.replace(/đ/gi, 'dj'));
  const initials = words
    .slice(1)
    .map((word) => word.charAt(0))
    .join('');
  return {
    words: [...new Set([...words, ...digraphWords, initials])],
    spellings: [words.join(' '), digraphWords.join(' ')],
  };
}

const indexesByName = new Map<string, NameIndex>();

/** `normalize` is a native call on Hermes, too slow to repeat for each station on each keystroke. */
function getNameIndex(name: string): NameIndex {
  const index = indexesByName.get(name) ?? buildNameIndex(name);
  indexesByName.set(name, index);
  return index;
}

/** Returns 0 for the best kind of match, a higher number for a weaker one, and null for none. */
function getMatchRank(name: string, terms: string[]): number | null {
  const { words, spellings } = getNameIndex(name);
  const isEveryTermPrefix = terms.every((term) => words.some((word) => word.startsWith(term)));
  if (!isEveryTermPrefix) {
    return terms.every((term) => words.some((word) => word.includes(term))) ? 3 : null;
  }
  const phrase = terms.join(' ');
  if (spellings.includes(phrase)) return 0;
  return spellings.some((spelling) => spelling.startsWith(phrase)) ? 1 : 2;
}

/**
 * Finds stations regardless of case, diacritics and word order. The exact name ranks first, then
 * prefix matches, then busier stations. An empty query lists every station, busiest first.
 */
export function searchStations<Station extends SearchableStation>(
  stations: readonly Station[],
  query: string,
): Station[] {
  const terms = splitWords(query);
  if (terms.length === 0 && query.trim() !== '') return [];
  return stations
    .flatMap((station) => {
      const rank = getMatchRank(station.name, terms);
      return rank === null ? [] : [{ station, rank }];
    })
    .sort((a, b) => a.rank - b.rank || b.station.departureCount - a.station.departureCount)
    .map(({ station }) => station);
}

export interface NameSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `name` into the word prefixes that `query` matches and the text between them. */
export function splitNameByMatch(name: string, query: string): NameSegment[] {
  const terms = splitWords(query);
  return name
    .split(/([\s-]+)/)
    .flatMap((word) => {
      const matchingTerms = terms.filter((term) => removeDiacritics(word).startsWith(term));
      const matchLength = Math.max(0, ...matchingTerms.map((term) => term.length));
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter(({ text }) => text !== '');
}

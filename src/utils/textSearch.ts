/** Word search in English and Arabic that tolerates spelling variants and typos. */
import Fuse from 'fuse.js/basic';

import {cleanText, convertToLatinDigits} from './text';

const MIN_FUZZY_WORD_LENGTH = 4;
// At most one edit in four characters.
const FUSE_OPTIONS = {threshold: 0.25, includeScore: true};
const PREFIX_SIMILARITY = 0.8;

const MARKS_TATWEEL_AND_APOSTROPHES = /[\p{M}\u0640'’]/gu;
const WORD_SEPARATOR = /[^\p{L}\p{N}]+/u;
// The definite article, alone or after an attached "and", "with" or "for".
const ARABIC_ARTICLE = /^(?:[وب]?ال|لل)+/;

interface SearchableField {
  texts: (string | undefined)[];
  /** A match in a field with a higher weight ranks first. */
  weight: number;
}

/** Returns the items that match every word of `query`, most relevant first. */
export type TextSearch<Item> = (query: string) => Item[];

interface InvertedIndex<Item> {
  itemWeightsByWord: Map<string, Map<Item, number>>;
  vocabulary: string[];
  fuse: Fuse<string>;
}

/** Returns the normalised words of `text`. NFKD turns a hamza or a madda into a combining mark. */
function tokenizeText(text: string): string[] {
  return convertToLatinDigits(cleanText(text))
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_TATWEEL_AND_APOSTROPHES, '')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .split(WORD_SEPARATOR)
    .map(word => word.replace(ARABIC_ARTICLE, ''))
    .filter(Boolean);
}

function storeMaximum<Key>(values: Map<Key, number>, key: Key, value: number) {
  values.set(key, Math.max(value, values.get(key) ?? 0));
}

/** Fuse indexes the distinct words, whose count grows far slower than that of `items`. */
function buildIndex<Item>(
  items: Item[],
  getFields: (item: Item) => SearchableField[],
): InvertedIndex<Item> {
  const itemWeightsByWord = new Map<string, Map<Item, number>>();
  for (const item of items) {
    for (const {texts, weight} of getFields(item)) {
      for (const word of tokenizeText(texts.join(' '))) {
        const itemWeights = itemWeightsByWord.get(word) ?? new Map<Item, number>();
        storeMaximum(itemWeights, item, weight);
        itemWeightsByWord.set(word, itemWeights);
      }
    }
  }
  const vocabulary = [...itemWeightsByWord.keys()];
  return {itemWeightsByWord, vocabulary, fuse: new Fuse(vocabulary, FUSE_OPTIONS)};
}

/** Returns the words that start with `queryWord` or, if there are none, that resemble it. */
function findWords<Item>({vocabulary, fuse}: InvertedIndex<Item>, queryWord: string) {
  const completions = vocabulary.filter(word => word.startsWith(queryWord));
  if (completions.length === 0 && queryWord.length >= MIN_FUZZY_WORD_LENGTH) {
    return fuse.search(queryWord).map(({item, score = 0}) => ({word: item, similarity: 1 - score}));
  }
  return completions.map(word => ({word, similarity: word === queryWord ? 1 : PREFIX_SIMILARITY}));
}

function scoreItems<Item>(index: InvertedIndex<Item>, queryWord: string) {
  const scores = new Map<Item, number>();
  for (const {word, similarity} of findWords(index, queryWord)) {
    for (const [item, weight] of index.itemWeightsByWord.get(word) ?? []) {
      storeMaximum(scores, item, weight * similarity);
    }
  }
  return scores;
}

/** Returns a search over `items`. It builds its index on the first call. */
export function createTextSearch<Item>(
  items: Item[],
  getFields: (item: Item) => SearchableField[],
): TextSearch<Item> {
  let cachedIndex: InvertedIndex<Item> | undefined;

  return query => {
    const queryWords = tokenizeText(query);
    if (queryWords.length === 0) {
      return [];
    }
    const index = (cachedIndex ??= buildIndex(items, getFields));
    const scoresPerWord = queryWords.map(word => scoreItems(index, word));
    const getTotalScore = (item: Item) =>
      scoresPerWord.reduce((total, scores) => total + (scores.get(item) ?? 0), 0);

    return items
      .filter(item => scoresPerWord.every(scores => scores.has(item)))
      .sort((first, second) => getTotalScore(second) - getTotalScore(first));
  };
}

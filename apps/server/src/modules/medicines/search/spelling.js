/* eslint-disable no-bitwise -- the comparer works on sets of bits */

// Letters that sound alike in Portuguese become one, so that "amoxicilina",
// "amocsisilina" and "amoxycillina" are close or equal.
const SOUNDS = [
  [/ph/g, 'f'],
  [/[cs]h/g, 'x'],
  [/h/g, ''],
  [/y/g, 'i'],
  [/w/g, 'v'],
  [/c(?=[ei])|z/g, 's'],
  [/qu|[cq]/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/m(?![aeiou])/g, 'n'],
  [/(.)\1+/g, '$1'],
];

export const soundOf = (word) =>
  SOUNDS.reduce((text, [letters, sound]) => text.replace(letters, sound), word);

// A typed word's beginnings are the bits of one integer.
export const MAX_TYPED_LENGTH = 29;

// Compares `typed` with a word, a letter at a time (Wu and Manber's method, with
// a swap of neighbours as one edit). For each letter and each number of edits up
// to `most`, bit N says that the word so far is that near `typed`'s first N.
const createComparer = (typed, maxDepth, most) => {
  const width = most + 1;
  const wholeBit = 1 << typed.length;
  const allBits = wholeBit * 2 - 1;
  const states = new Int32Array(width * (maxDepth + 1));
  const matched = new Int32Array(maxDepth + 1);
  const places = new Array(128).fill(0);
  for (let at = 0; at < typed.length; at++) {
    places[typed.charCodeAt(at)] |= 2 << at;
  }
  for (let edits = 0; edits <= most; edits++) {
    states[edits] = ((2 << edits) - 1) & allBits;
  }
  return {
    // Gives `most` + 1 if there are more.
    editsAt: (depth) => {
      let edits = 0;
      while (edits <= most && !(states[depth * width + edits] & wholeBit)) {
        edits++;
      }
      return edits;
    },
    // Takes the word's letter number `depth`. False once no ending can be near.
    read: (depth, letter) => {
      const match = places[letter] ?? 0;
      const swap = (match << 1) & matched[depth - 1];
      const row = depth * width;
      const above = row - width;
      matched[depth] = match;
      let state = (states[row] = (states[above] << 1) & match);
      for (let edits = 1; edits <= most; edits++) {
        const fewer = states[above + edits - 1];
        const swapped = swap && (states[above - width + edits - 1] << 2) & swap;
        state = states[row + edits] =
          (((states[above + edits] << 1) & match) |
            fewer |
            ((fewer | state) << 1) |
            swapped) &
          allBits;
      }
      return state !== 0;
    },
  };
};

export const editDistance = (typed, word, most) => {
  const comparer = createComparer(typed, word.length, most);
  for (let depth = 1; depth <= word.length; depth++) {
    comparer.read(depth, word.charCodeAt(depth - 1));
  }
  return comparer.editsAt(word.length);
};

// The trie's words that are within `limits.whole` edits of
// `typed`, or that begin within `limits.start` edits of it.
export const nearTo = ({letters, depths, ends, texts}, typed, limits) => {
  const comparer = createComparer(
    typed,
    typed.length + limits.whole + 1,
    limits.whole,
  );
  const editsToStart = [Infinity];
  const found = [];
  for (let node = 0; node < letters.length;) {
    const depth = depths[node];
    const hopeless = !comparer.read(depth, letters[node]);
    const edits = comparer.editsAt(depth);
    const toStart = Math.min(editsToStart[depth - 1], edits);
    editsToStart[depth] = toStart;
    const next = hopeless ? ends[node] : node + 1;
    if (edits <= limits.whole && texts[node]) {
      found.push({text: texts[node], edits, whole: true});
    } else if (toStart <= limits.start) {
      for (const text of texts.slice(node, next).filter(Boolean)) {
        found.push({text, edits: toStart, whole: false});
      }
    }
    node = next;
  }
  return found;
};

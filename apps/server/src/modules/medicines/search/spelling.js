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

const FAR = 100;

// Edit distances from `typed` to each beginning of a word, a row for each of
// its letters. Swapping two neighbours is one edit. Only cells within
// `most` of the diagonal can hold `most` or fewer, so the rest stay FAR.
const createTable = (typed, maxDepth, most) => {
  const wanted = typed.split('').map((letter) => letter.charCodeAt(0));
  const width = wanted.length + 1;
  const cells = new Uint8Array(width * (maxDepth + 1)).fill(FAR);
  const letters = new Uint16Array(maxDepth + 1);
  for (let at = 0; at < width; at++) {
    cells[at] = at;
  }
  return {
    editsAt: (depth) => cells[depth * width + wanted.length],
    // Fills the row for the word's letter number `depth`, and gives its least.
    fill: (depth, letter) => {
      const row = depth * width;
      const above = row - width;
      letters[depth] = letter;
      let least = (cells[row] = depth);
      const last = Math.min(wanted.length, depth + most);
      for (let at = Math.max(1, depth - most); at <= last; at++) {
        let edits = Math.min(
          cells[above + at - 1] + (wanted[at - 1] === letter ? 0 : 1),
          cells[above + at] + 1,
          cells[row + at - 1] + 1,
        );
        if (
          at > 1 &&
          wanted[at - 2] === letter &&
          wanted[at - 1] === letters[depth - 1]
        ) {
          edits = Math.min(edits, cells[above - width + at - 2] + 1);
        }
        cells[row + at] = edits;
        least = Math.min(least, edits);
      }
      return least;
    },
  };
};

export const editDistance = (typed, word) => {
  const table = createTable(typed, word.length, FAR);
  for (let depth = 1; depth <= word.length; depth++) {
    table.fill(depth, word.charCodeAt(depth - 1));
  }
  return table.editsAt(word.length);
};

// The trie's words that are within `limits.whole` edits of
// `typed`, or that begin within `limits.start` edits of it.
export const nearTo = ({letters, depths, ends, texts}, typed, limits) => {
  const table = createTable(
    typed,
    typed.length + limits.whole + 1,
    limits.whole,
  );
  const editsToStart = [Infinity];
  const found = [];
  for (let node = 0; node < letters.length;) {
    const depth = depths[node];
    const hopeless = table.fill(depth, letters[node]) > limits.whole;
    const edits = table.editsAt(depth);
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

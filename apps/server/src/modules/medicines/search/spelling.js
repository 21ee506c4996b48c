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

// Adds the row for letter `depth` of `word` to a table of edit distances from
// `typed`, in which swapping two neighbours is one edit. Returns its least.
const fillRow = (table, typed, word, depth) => {
  const above = table[depth];
  const row = (table[depth + 1] ??= new Uint8Array(typed.length + 1));
  let least = (row[0] = depth + 1);
  for (let at = 0; at < typed.length; at++) {
    let edits = Math.min(
      above[at] + (typed[at] === word[depth] ? 0 : 1),
      above[at + 1] + 1,
      row[at] + 1,
    );
    if (
      at > 0 &&
      depth > 0 &&
      typed[at] === word[depth - 1] &&
      typed[at - 1] === word[depth]
    ) {
      edits = Math.min(edits, table[depth - 1][at - 1] + 1);
    }
    row[at + 1] = edits;
    least = Math.min(least, edits);
  }
  return least;
};

const newTable = (typed) => [
  Uint8Array.from({length: typed.length + 1}, (_, at) => at),
];

export const editDistance = (typed, word) => {
  const table = newTable(typed);
  for (let depth = 0; depth < word.length; depth++) {
    fillRow(table, typed, word, depth);
  }
  return table[word.length][typed.length];
};

// The first position in `sorted`, from `low`, whose text is not before `text`.
const positionOf = (sorted, text, low = 0) => {
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sorted[middle] < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

const endOfPrefix = (sorted, prefix, low) =>
  positionOf(sorted, `${prefix}\uffff`, low);

export const startingWith = (sorted, prefix) => {
  const start = positionOf(sorted, prefix);
  return sorted.slice(start, endOfPrefix(sorted, prefix, start));
};

// The texts in `sorted` within `limits.whole` edits of `typed`, or that begin
// within `limits.start` edits of it. Neighbours share the table's rows for
// their common beginning, and a hopeless beginning is skipped as a block.
export const nearTo = (sorted, typed, limits) => {
  const table = newTable(typed);
  const editsToStart = [Infinity];
  const found = [];
  let previous = '';
  for (let at = 0; at < sorted.length;) {
    const text = sorted[at];
    let depth = 0;
    while (depth < previous.length && text[depth] === previous[depth]) {
      depth++;
    }
    let hopeless = false;
    for (; depth < text.length && !hopeless; depth++) {
      hopeless = fillRow(table, typed, text, depth) > limits.whole;
      editsToStart[depth + 1] = Math.min(
        editsToStart[depth],
        table[depth + 1][typed.length],
      );
    }
    previous = text.slice(0, depth);
    const end = hopeless ? endOfPrefix(sorted, previous, at) : at + 1;
    const whole = table[depth][typed.length];
    if (whole <= limits.whole) {
      found.push({text, edits: whole, whole: true});
    } else if (editsToStart[depth] <= limits.start) {
      for (; at < end; at++) {
        found.push({
          text: sorted[at],
          edits: editsToStart[depth],
          whole: false,
        });
      }
    }
    at = end;
  }
  return found;
};

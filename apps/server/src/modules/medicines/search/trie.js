// A trie laid out in arrays, each node followed by all that are below it. A
// node has its letter, its depth from 1, the position just past its last
// descendant, and the text that ends on it, if one does.
export const createTrie = () => {
  const trie = {letters: [], depths: [], ends: [], texts: []};
  const path = [];
  let previous = '';
  return {
    ...trie,
    // Texts are added in sorted order, once each.
    add: (text) => {
      let depth = 0;
      while (depth < previous.length && text[depth] === previous[depth]) {
        depth++;
      }
      path.length = depth;
      for (; depth < text.length; depth++) {
        path.push(trie.letters.length);
        trie.letters.push(text.charCodeAt(depth));
        trie.depths.push(depth + 1);
        trie.ends.push(0);
        trie.texts.push(depth === text.length - 1 ? text : '');
      }
      path.forEach((node) => (trie.ends[node] = trie.letters.length));
      previous = text;
    },
  };
};

export const startingWith = ({letters, ends, texts}, prefix) => {
  let [node, end] = [-1, letters.length];
  for (let depth = 0; depth < prefix.length; depth++) {
    node++;
    while (node < end && letters[node] !== prefix.charCodeAt(depth)) {
      node = ends[node];
    }
    if (node >= end) {
      return [];
    }
    end = ends[node];
  }
  return texts.slice(node, end).filter(Boolean);
};

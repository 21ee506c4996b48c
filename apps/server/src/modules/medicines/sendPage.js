const START = Buffer.from('{"items":[');
const COMMA = Buffer.from(',');
const ITEM_ENDS = {
  true: Buffer.from(',"nearMatch":true}'),
  false: Buffer.from(',"nearMatch":false}'),
};

// A changed medicine is a new object, so its bytes can't go out of date.
const encoded = new WeakMap();

// Its JSON without the closing brace.
const bytesOf = (medicine) => {
  if (!encoded.has(medicine)) {
    encoded.set(medicine, Buffer.from(JSON.stringify(medicine).slice(0, -1)));
  }
  return encoded.get(medicine);
};

// Sends a page of results as {items, total, nextOffset}. Writing the JSON cost
// more than the search, so each medicine is encoded once.
export const sendPage = (reply, {items, nearMatch, total, nextOffset}) => {
  const parts = [START];
  for (const medicine of items) {
    if (parts.length > 1) {
      parts.push(COMMA);
    }
    parts.push(bytesOf(medicine), ITEM_ENDS[nearMatch]);
  }
  parts.push(Buffer.from(`],"total":${total},"nextOffset":${nextOffset}}`));
  return reply
    .type('application/json; charset=utf-8')
    .send(Buffer.concat(parts));
};

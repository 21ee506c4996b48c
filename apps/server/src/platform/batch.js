// Runs `work` on one batch at a time; what arrives meanwhile forms the next.
// `work` returns one result for each item, and an Error rejects its own item.
export const batched = (work, maxSize = 500) => {
  const waiting = [];
  let running = false;

  const drain = async () => {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, maxSize);
      const results = await work(batch.map(({item}) => item)).catch((error) =>
        batch.map(() => error),
      );
      batch.forEach(({resolve, reject}, index) =>
        (results?.[index] instanceof Error ? reject : resolve)(
          results?.[index],
        ),
      );
    }
    running = false;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({item, resolve, reject});
      if (!running) {
        running = true;
        setImmediate(drain);
      }
    });
};

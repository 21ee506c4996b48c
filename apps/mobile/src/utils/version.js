const numbersOf = (version) =>
  version.split('.').map((part) => parseInt(part, 10));

export const isOlderThan = (version, minimum) => {
  const own = numbersOf(version);
  const gaps = numbersOf(minimum).map(
    (part, index) => part - (own[index] ?? 0),
  );
  return gaps.find((gap) => gap !== 0) > 0;
};

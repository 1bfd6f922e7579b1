/** FDX 4 and 5 wrap each item, as in `{ depositAccount: {...} }`; FDX 6 does not. */
export function unwrapFdxItem(item: unknown): unknown {
  if (typeof item !== 'object' || item === null) return item;
  const wrapper = Object.entries(item).find(
    ([key, value]) =>
      /^(deposit|loc|loan|investment)(Account|Transaction)$/.test(key) && Boolean(value),
  );
  return wrapper ? { wrapperName: wrapper[0], ...wrapper[1] } : item;
}

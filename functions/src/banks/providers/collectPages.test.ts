import { collectPages } from './collectPages';

const FIRST_URL = new URL('https://bank.example/rows');

test('the rows of all pages are joined in order', async () => {
  const getPage = jest
    .fn()
    .mockResolvedValueOnce({ rows: [1, 2], nextUrl: new URL('https://bank.example/rows?page=2') })
    .mockResolvedValueOnce({ rows: [3] });

  expect(await collectPages(FIRST_URL, getPage)).toEqual([1, 2, 3]);
});

test('a repeated cursor is refused', async () => {
  const getPage = jest.fn().mockResolvedValue({ rows: [1], nextUrl: FIRST_URL });

  await expect(collectPages(FIRST_URL, getPage)).rejects.toThrow('Paging does not end');
});

test('a next page on another origin is not requested', async () => {
  const getPage = jest.fn().mockResolvedValue({ rows: [], nextUrl: new URL('https://b.example') });

  await expect(collectPages(FIRST_URL, getPage)).rejects.toThrow('outside the configured origin');
  expect(getPage).toHaveBeenCalledTimes(1);
});

import { BankError } from './BankError';

const MAX_PAGE_COUNT = 1000;

export interface Page {
  rows: unknown[];
  nextUrl?: URL;
}

/** Follows `nextUrl` to the last page. The access token is sent only to the origin of `firstUrl`. */
export async function collectPages(
  firstUrl: URL,
  getPage: (url: URL) => Promise<Page>,
): Promise<unknown[]> {
  const pages: unknown[][] = [];
  const visitedUrls = new Set<string>();
  let url: URL | undefined = firstUrl;
  while (url) {
    if (url.origin !== firstUrl.origin) {
      throw new BankError('unavailable', 'The next page is outside the configured origin');
    }
    if (visitedUrls.has(url.href) || visitedUrls.size >= MAX_PAGE_COUNT) {
      throw new BankError('unavailable', `Paging does not end after ${visitedUrls.size} pages`);
    }
    visitedUrls.add(url.href);
    const page: Page = await getPage(url);
    pages.push(page.rows);
    url = page.nextUrl;
  }
  return pages.flat();
}

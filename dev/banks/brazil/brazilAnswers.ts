import { STATUS_CODES } from 'node:http';

import type { Answer } from '../localBank';

/** The API's timestamps have no milliseconds. */
export function getTimestamp(): string {
  return new Date().toISOString().replace(/\.\d+/, '');
}

export function createErrorAnswer(status: number): Answer {
  const title = STATUS_CODES[status];
  const errors = [{ code: String(status), title, detail: title }];
  return [status, { errors, meta: { requestDateTime: getTimestamp() } }];
}

export function createDataAnswer(url: URL, data: object): Answer {
  const meta = { totalRecords: 1, totalPages: 1, requestDateTime: getTimestamp() };
  return [200, { data, links: { self: url.href }, meta }];
}

export function createPageAnswer(url: URL, rows: object[], maxPageSize: number): Answer {
  const pageNumber = Number(url.searchParams.get('page') ?? 1);
  const pageSize = Math.min(Number(url.searchParams.get('page-size') ?? 25), maxPageSize);
  const totalPages = Math.ceil(rows.length / pageSize);
  const nextUrl = new URL(url);
  nextUrl.searchParams.set('page', String(pageNumber + 1));
  nextUrl.searchParams.set('pagination-key', 'local');
  return [
    200,
    {
      data: rows.slice((pageNumber - 1) * pageSize, pageNumber * pageSize),
      links: { self: url.href, next: pageNumber < totalPages ? nextUrl.href : undefined },
      meta: { totalRecords: rows.length, totalPages, requestDateTime: getTimestamp() },
    },
  ];
}

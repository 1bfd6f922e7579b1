import { normalizeText } from '../../domain/text/normalizeText';
import type { Option } from '../option';

/** Returns the options that match `query`: an equal code first, then label prefixes, then the rest. */
export function searchOptions(options: readonly Option<string>[], query: string): Option<string>[] {
  const text = normalizeText(query.trim());
  const matches = [
    ...options.filter(({ value }) => normalizeText(value) === text),
    ...options.filter(({ label }) => normalizeText(label).startsWith(text)),
    ...options.filter(({ label, value }) => normalizeText(`${label} ${value}`).includes(text)),
  ];
  return [...new Set(matches)];
}

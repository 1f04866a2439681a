import { z } from 'zod';

import type { Session } from './session';

/** The largest page that the marketplace serves. */
const PAGE_SIZE = 96;

interface Page<Entry> {
  entries: Entry[];
  total_pages: number;
  total_entries: number;
}

export function readPage<Entry>(
  session: Session,
  path: string,
  parameters: Record<string, string>,
  entrySchema: z.ZodType<Entry>,
): Promise<Page<Entry>> {
  const query = new URLSearchParams({ ...parameters, per_page: String(PAGE_SIZE) });
  const pageSchema = z.object({ entries: z.array(entrySchema), total_pages: z.number(), total_entries: z.number() });
  return session.read(`${path}?${query.toString()}`, pageSchema);
}

/** Returns the complete list, or rejects when any page fails. */
export async function readAllPages<Entry extends { id: string }>(
  session: Session,
  path: string,
  entrySchema: z.ZodType<Entry>,
): Promise<Entry[]> {
  // An insertion between two requests repeats an entry on the next page.
  const entriesById = new Map<string, Entry>();
  let entryCount = 0;

  for (let pageNumber = 1; ; pageNumber++) {
    const page = await readPage(session, path, { page: String(pageNumber) }, entrySchema);
    // A removal between two requests moves an entry onto a page that was already read.
    if (page.total_entries < entryCount) return readAllPages(session, path, entrySchema);
    entryCount = page.total_entries;

    for (const entry of page.entries) entriesById.set(entry.id, entry);
    if (pageNumber >= page.total_pages) return [...entriesById.values()];
  }
}

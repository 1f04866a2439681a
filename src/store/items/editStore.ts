import { z } from 'zod';

import { createAccountStore } from '../accountStore';
import { mergeEdits, type ItemEdits } from './itemEdits';

const unsentEditsSchema = z.object({
  itemId: z.string(),
  // The server validates each value, so that one bad field does not invalidate the whole store.
  edits: z.custom<ItemEdits>((value) => typeof value === 'object' && value !== null),
  /** The fields of `edits` that the server rejected. They are not sent again until the seller changes them. */
  refusedFields: z.array(z.string()),
});

export type UnsentEdits = z.infer<typeof unsentEditsSchema>;

interface EditState {
  unsentEdits: UnsentEdits[];
}

export const useEditStore = createAccountStore<EditState>({
  name: 'item-edits',
  version: 1,
  schema: z.object({ unsentEdits: z.array(unsentEditsSchema) }),
  initialState: { unsentEdits: [] },
});

export function findUnsentEdits(itemId: string, state = useEditStore.getState()): UnsentEdits | undefined {
  return state.unsentEdits.find((entry) => entry.itemId === itemId);
}

/** Replaces the item's entry. An entry without edits is removed. */
export function saveUnsentEdits(entry: UnsentEdits): void {
  useEditStore.setState(({ unsentEdits }) => {
    const otherEntries = unsentEdits.filter(({ itemId }) => itemId !== entry.itemId);
    return { unsentEdits: Object.keys(entry.edits).length > 0 ? [...otherEntries, entry] : otherEntries };
  });
}

export function editItem(itemId: string, edits: ItemEdits): void {
  const entry = findUnsentEdits(itemId);
  saveUnsentEdits({
    itemId,
    edits: mergeEdits(entry?.edits ?? {}, edits),
    refusedFields: entry?.refusedFields.filter((field) => !(field in edits)) ?? [],
  });
}

export function partitionEdits({ edits, refusedFields }: UnsentEdits): { sendable: ItemEdits; refused: ItemEdits } {
  const entries = Object.entries(edits);
  return {
    sendable: Object.fromEntries(entries.filter(([field]) => !refusedFields.includes(field))),
    refused: Object.fromEntries(entries.filter(([field]) => refusedFields.includes(field))),
  };
}

export function discardEdits(itemId: string): void {
  saveUnsentEdits({ itemId, edits: {}, refusedFields: [] });
}

export function discardRefusedEdits(entry: UnsentEdits): void {
  saveUnsentEdits({ ...entry, edits: partitionEdits(entry).sendable, refusedFields: [] });
}

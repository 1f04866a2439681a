import { formatDecimalAmount } from '../../domain/money';
import { resolveAttributes } from './attributes';
import { buildDraftText } from './draftText';
import { MarketplaceError } from './errors';
import { findOwnListing, getShop, listListings } from './listings';
import { readAllPages } from './paging';
import { createdIdSchema, listingSchema } from './schemas';
import type { Session } from './session';
import type { DraftFields, DraftPhoto, DraftStatus, Listing, PushRequest, PushResult } from './types';

/** How long a create call without a response counts as still running: five times the client's request timeout. */
const PENDING_CREATE_DURATION_MS = 5 * 60_000;

export function listDrafts(session: Session): Promise<Listing[]> {
  return readAllPages(session, '/drafts', listingSchema);
}

export async function getDraftStatus(session: Session, draftId: string): Promise<DraftStatus> {
  const listing = await findOwnListing(session, draftId);
  if (!listing) return 'deleted';
  return listing.status === 'draft' ? 'draft' : 'published';
}

export async function findDraftId(session: Session, photoIds: readonly string[]): Promise<string | null> {
  if (photoIds.length === 0) return null;
  // One shared photo is enough, because the seller may have removed the others.
  const hasPhoto = (listing: Listing): boolean => listing.photoIds.some((id) => photoIds.includes(id));
  const listing =
    (await listDrafts(session)).find(hasPhoto) ??
    (await listListings(session, { includeInactive: true })).find(hasPhoto);
  return listing?.id ?? null;
}

/** The marketplace takes a bare amount and reads it in the shop's currency. */
async function assertShopCurrency(session: Session, currency: string): Promise<void> {
  const { currency: shopCurrency } = await getShop(session);
  if (currency === shopCurrency) return;
  const summary = `The draft's currency is ${currency}, and the shop's is ${shopCurrency}`;
  throw new MarketplaceError('currencyMismatch', summary, { shopCurrency });
}

/** Creates a draft when `draftId` is null, and replaces that draft's fields otherwise. */
async function writeDraft(
  session: Session,
  draftId: string | null,
  fields: DraftFields,
  photoIds: readonly string[],
): Promise<PushResult> {
  const { options, unfilledFields } = await resolveAttributes(session, fields);
  const body = {
    ...buildDraftText(fields),
    price: formatDecimalAmount(fields.priceCents),
    photo_ids: photoIds.map(Number),
    category_id: options.category?.id ?? null,
    brand_id: options.brand?.id ?? null,
    size_id: options.size?.id ?? null,
    colour_id: options.colour?.id ?? null,
    condition_id: options.condition?.id ?? null,
  };
  const savedId = await session.enqueueWrite(() =>
    draftId === null
      ? session.write('POST', '/drafts', body, createdIdSchema)
      : session.write('PUT', `/drafts/${encodeURIComponent(draftId)}`, body, createdIdSchema),
  );
  return { draftId: savedId, unfilledFields };
}

/** A 200 does not prove what was stored: reads the draft back, and repairs a wrong price or photo count once. */
export async function verifyDraft(
  session: Session,
  draftId: string,
  fields: DraftFields,
  photoIds: readonly string[],
): Promise<void> {
  const isIntact = async (): Promise<boolean> => {
    const draft = await findOwnListing(session, draftId);
    return draft?.priceCents === fields.priceCents && draft.photoIds.length === photoIds.length;
  };
  if (await isIntact()) return;
  await writeDraft(session, draftId, fields, photoIds);
  if (await isIntact()) return;
  throw new MarketplaceError('unexpectedResponse', `Draft ${draftId} has a wrong price or photo count after a repair`);
}

export async function updateDraft(
  session: Session,
  draftId: string,
  fields: DraftFields,
  photoIds: readonly string[],
): Promise<PushResult> {
  await assertShopCurrency(session, fields.currency);
  const result = await writeDraft(session, draftId, fields, photoIds);
  await verifyDraft(session, draftId, fields, photoIds);
  return result;
}

/** Finds a draft with the text of `fields` that was stored without its price and photos, and is not yet repaired. */
export async function findEmptyDraftId(session: Session, fields: DraftFields): Promise<string | null> {
  const { title, description } = buildDraftText(fields);
  const drafts = await listDrafts(session);
  const emptyDrafts = drafts.filter((draft) => draft.priceCents === 0 && draft.photoIds.length === 0);
  return emptyDrafts.find((draft) => draft.title === title && draft.description === description)?.id ?? null;
}

/** Finds the draft of the create call that had `photoIds`, whether it was stored complete or empty. */
export async function findCreatedDraftId(
  session: Session,
  fields: DraftFields,
  photoIds: readonly string[],
): Promise<string | null> {
  if (photoIds.length === 0) return null;
  return (await findDraftId(session, photoIds)) ?? findEmptyDraftId(session, fields);
}

/** Brings the draft of an interrupted push up to date. Returns null when that push created none. */
export async function resumePush(
  session: Session,
  fields: DraftFields,
  photoIds: readonly string[],
): Promise<PushResult | null> {
  const draftId = await findCreatedDraftId(session, fields, photoIds);
  if (draftId === null) return null;
  if ((await getDraftStatus(session, draftId)) === 'published') return { draftId, unfilledFields: [] };
  return updateDraft(session, draftId, fields, photoIds);
}

/** The contract has no idempotency key and cannot delete a draft, so only waiting avoids a second one. */
export function assertNoPendingCreate(unansweredCreateTime: number | undefined): void {
  if (unansweredCreateTime === undefined) return;
  const ageMs = Date.now() - unansweredCreateTime;
  if (ageMs >= PENDING_CREATE_DURATION_MS) return;
  throw new MarketplaceError('createPending', `A create call from ${ageMs} ms ago has no response`);
}

async function uploadPhoto(session: Session, photo: DraftPhoto): Promise<string> {
  const form = new FormData();
  form.append('photo', await photo.loadBlob(), 'photo.jpg');
  return session.enqueueWrite(() => session.write('POST', '/photos', form, createdIdSchema));
}

export async function pushDraft(session: Session, request: PushRequest): Promise<PushResult> {
  const { fields, photos, onProgress } = request;
  const resumedResult = await resumePush(session, fields, request.previousPhotoIds);
  if (resumedResult) return resumedResult;
  assertNoPendingCreate(request.unansweredCreateTime);
  await assertShopCurrency(session, fields.currency);

  // Earlier uploads are not reused: the seller may have changed the photos since the failed attempt.
  const photoIds: string[] = [];
  for (const photo of photos) {
    onProgress?.({ step: 'uploading', uploadedCount: photoIds.length, photoCount: photos.length });
    photoIds.push(await uploadPhoto(session, photo));
  }
  onProgress?.({ step: 'saving' });
  await request.onPhotosUploaded(photoIds);

  const result = await writeDraft(session, null, fields, photoIds);
  await verifyDraft(session, result.draftId, fields, photoIds);
  return result;
}

import type { Item } from '../../../src/services/api/types';
import { DRAFT_ATTRIBUTES, resolveAttributes } from '../../../src/services/marketplace/attributes';
import { getDraftFields } from '../../../src/services/marketplace/draftFields';
import { findCreatedDraftId, verifyDraft } from '../../../src/services/marketplace/drafts';
import { buildDraftText } from '../../../src/services/marketplace/draftText';
import type { Session } from '../../../src/services/marketplace/session';
import type { PushResult } from '../../../src/services/marketplace/types';
import { downloadPhoto } from '../api';
import { FormInterruptedError } from '../failure';
import { runInFormTab, saveForm, sendFormCommand } from './formTab';

/** Fills in the website's form, saves it once `onFormFilled` has persisted the photo ids, and verifies the draft. */
export async function createDraftThroughForm(
  session: Session,
  item: Item,
  onFormFilled: (photoIds: string[]) => Promise<void>,
): Promise<PushResult> {
  const fields = getDraftFields(item);
  const { options, unfilledFields } = await resolveAttributes(session, fields);
  const attributes = DRAFT_ATTRIBUTES.flatMap((name) => (options[name] ? { name, option: options[name] } : []));
  const values = { ...buildDraftText(fields), priceCents: fields.priceCents, attributes };

  const { photoIds, skippedFields } = await runInFormTab(async (tabId) => {
    for (const photo of item.photos) {
      const dataUrl = await downloadPhoto(photo.id, photo.isStudioShown ? 'studio' : 'original');
      await sendFormCommand(tabId, { type: 'addPhoto', dataUrl });
    }
    const status = await sendFormCommand(tabId, { type: 'fillForm', values });
    await onFormFilled(status.photoIds);
    await saveForm(tabId);
    return status;
  });

  const draftId = await findCreatedDraftId(session, fields, photoIds);
  if (draftId === null) throw new FormInterruptedError(`No draft holds the photos of item ${item.id}`);
  await verifyDraft(session, draftId, fields, photoIds);
  return { draftId, unfilledFields: [...unfilledFields, ...skippedFields] };
}

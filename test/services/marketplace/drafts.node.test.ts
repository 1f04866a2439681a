import sharp from 'sharp';

import { createPhotos, createPushRequest, createSignedInDevice, DRAFT_FIELDS } from './support';

describe('pushDraft', () => {
  test('stores every field in a draft and publishes nothing', async () => {
    const { client, controls } = await createSignedInDevice();

    const { draftId, unfilledFields } = await client.pushDraft(createPushRequest());

    expect(unfilledFields).toEqual([]);
    expect(await controls.getState()).toMatchObject({
      publishCallCount: 0,
      drafts: [
        {
          id: draftId,
          title: 'Zara navy striped T-shirt',
          description: 'Soft cotton, worn twice.\n\n#zara #striped',
          priceCents: 1250,
          category: 'Women › T-shirts',
          brand: 'Zara',
          size: 'M / 38 / 10',
          colour: 'Navy',
          condition: 'Very good',
        },
      ],
    });
  });

  test('keeps the order of the photos, cover first', async () => {
    const { client, config } = await createSignedInDevice();
    await client.pushDraft({ ...createPushRequest(), photos: createPhotos(3) });

    const [draft] = await client.listDrafts();
    const widths = draft!.photoIds.map(async (id) => {
      const response = await fetch(new URL(`/photos/${id}`, config.origin));
      return (await sharp(Buffer.from(await response.arrayBuffer())).metadata()).width;
    });
    expect(await Promise.all(widths)).toEqual([1, 2, 3]);
  });

  test('reports progress for each photo', async () => {
    const { client } = await createSignedInDevice();
    const onProgress = jest.fn();
    await client.pushDraft({ ...createPushRequest(), onProgress });
    expect(onProgress.mock.calls).toEqual([
      [{ step: 'uploading', uploadedCount: 0, photoCount: 2 }],
      [{ step: 'uploading', uploadedCount: 1, photoCount: 2 }],
      [{ step: 'saving' }],
    ]);
  });

  test('creates nothing when the photo ids cannot be persisted', async () => {
    const { client } = await createSignedInDevice();
    const onPhotosUploaded = () => Promise.reject(new Error('Storage is full'));

    await expect(client.pushDraft({ ...createPushRequest(), onPhotosUploaded })).rejects.toThrow('Storage is full');
    expect(await client.listDrafts()).toEqual([]);
  });

  test("refuses another currency than the shop's before any upload", async () => {
    const { client, countRequests } = await createSignedInDevice();
    const push = client.pushDraft(createPushRequest({ currency: 'PLN' }));

    await expect(push).rejects.toMatchObject({ kind: 'currencyMismatch', shopCurrency: 'EUR' });
    expect(await countRequests('POST /photos')).toBe(0);
  });

  test.each([
    [createPushRequest({ title: 'Top' }), 'The title needs at least 5 characters.'],
    [createPushRequest({ title: 'NEW ZARA top' }), 'The title has too many capital letters.'],
    [createPushRequest({ title: 'Lovely top!!!' }), 'The title has too many symbols.'],
    [createPushRequest({ priceCents: 99 }), 'The price must be between 1 and 30,000.'],
    [{ ...createPushRequest(), photos: createPhotos(21) }, 'Add 20 photos at most.'],
  ])('gives the field message of refusal %#, not the generic one', async (request, sellerMessage) => {
    const { client } = await createSignedInDevice();
    await expect(client.pushDraft(request)).rejects.toMatchObject({ kind: 'refused', sellerMessage });
  });

  test('repairs a draft that was stored with price 0 and no photos', async () => {
    const { client, controls } = await createSignedInDevice();
    const request = createPushRequest();
    await controls.injectFault('emptyDraft');

    await client.pushDraft(request);

    expect(await client.listDrafts()).toMatchObject([{ priceCents: 1250, photoIds: request.previousPhotoIds }]);
  });
});

describe('a retried pushDraft', () => {
  test.each([
    { fault: 'lostResponse', count: 1, kind: 'network' },
    { fault: 'serverError', count: 1, kind: 'unavailable' },
    { fault: 'refusal', count: 1, kind: 'refused' },
    { fault: 'emptyDraft', count: 2, kind: 'unexpectedResponse' },
  ] as const)('yields one complete draft after $fault', async ({ fault, count, kind }) => {
    const { client, controls } = await createSignedInDevice();
    const request = createPushRequest();
    await controls.injectFault(fault, { count });
    await expect(client.pushDraft(request)).rejects.toMatchObject({ kind });

    const { draftId } = await client.pushDraft(request);

    const expectedDraft = { id: draftId, priceCents: 1250, photoIds: request.previousPhotoIds };
    expect(await client.listDrafts()).toMatchObject([expectedDraft]);
  });

  test('does not take another draft with the same title for its own', async () => {
    const { client, controls } = await createSignedInDevice();
    const request = createPushRequest();
    await client.pushDraft(createPushRequest());
    await controls.injectFault('serverError');
    await client.pushDraft(request).catch(() => undefined);

    await client.pushDraft(request);

    expect(await client.listDrafts()).toHaveLength(2);
  });
});

describe('after a create call that timed out at the gateway', () => {
  async function timeOutCreateCall(ageMs = 0) {
    const device = await createSignedInDevice();
    const request = createPushRequest();
    await device.controls.injectFault('delayedChange');
    await expect(device.client.pushDraft(request)).rejects.toMatchObject({ kind: 'network' });
    return { ...device, request: { ...request, unansweredCreateTime: Date.now() - ageMs } };
  }

  test('a retry sends no second one', async () => {
    const { client, request, countRequests } = await timeOutCreateCall();

    await expect(client.pushDraft(request)).rejects.toMatchObject({ kind: 'createPending' });
    expect(await countRequests('POST /drafts')).toBe(1);
  });

  test('a retry adopts the draft as soon as it is stored', async () => {
    const { client, controls, request } = await timeOutCreateCall();
    await controls.clearFaults();

    const { draftId } = await client.pushDraft(request);

    expect(await client.listDrafts()).toMatchObject([{ id: draftId }]);
  });

  test('a retry creates the draft after five minutes', async () => {
    const { client, request } = await timeOutCreateCall(5 * 60_000);
    await client.pushDraft(request);
    expect(await client.listDrafts()).toHaveLength(1);
  });
});

test('findEmptyDraftId returns an empty draft for its own text only', async () => {
  const { client, controls } = await createSignedInDevice();
  await controls.injectFault('emptyDraft');
  await controls.injectFault('lostResponse');
  await client.pushDraft(createPushRequest()).catch(() => undefined);

  expect(await client.findEmptyDraftId(DRAFT_FIELDS)).toBe((await client.listDrafts())[0]!.id);
  expect(await client.findEmptyDraftId({ ...DRAFT_FIELDS, description: 'Never worn.' })).toBeNull();
});

describe('after a lost create response', () => {
  async function loseCreateResponse() {
    const device = await createSignedInDevice();
    const request = createPushRequest();
    await device.controls.injectFault('lostResponse');
    await device.client.pushDraft(request).catch(() => undefined);
    const { drafts } = await device.controls.getState();
    return { ...device, request, draftId: drafts[0]!.id };
  }

  test('a retry applies the edits made since', async () => {
    const { client, request } = await loseCreateResponse();
    await client.pushDraft({ ...request, fields: { ...request.fields, title: 'Edited title' } });
    expect(await client.listDrafts()).toMatchObject([{ title: 'Edited title' }]);
  });

  test('a retry recognises the draft once the seller has published it', async () => {
    const { client, controls, request, draftId } = await loseCreateResponse();
    await controls.updateListing(draftId, { status: 'active' });

    expect(await client.pushDraft(request)).toMatchObject({ draftId });
    expect(await client.listDrafts()).toEqual([]);
  });

  test('a retry creates nothing while a page of the listings fails', async () => {
    const { client, controls, request, draftId, countRequests } = await loseCreateResponse();
    await controls.updateListing(draftId, { status: 'active' });
    await controls.injectFault('pageFailure');

    await expect(client.pushDraft(request)).rejects.toMatchObject({ kind: 'unavailable' });
    expect(await countRequests('POST /drafts')).toBe(1);
  });

  test('findDraftId returns the draft for its photo ids only', async () => {
    const { client, request, draftId } = await loseCreateResponse();
    expect(await client.findDraftId(request.previousPhotoIds)).toBe(draftId);
    expect(await client.findDraftId(['1'])).toBeNull();
  });

  test('getDraftStatus follows the draft through publication and deletion', async () => {
    const { client, controls, draftId } = await loseCreateResponse();
    expect(await client.getDraftStatus(draftId)).toBe('draft');
    await controls.updateListing(draftId, { status: 'active' });
    expect(await client.getDraftStatus(draftId)).toBe('published');
    await controls.deleteListing(draftId);
    expect(await client.getDraftStatus(draftId)).toBe('deleted');
  });
});

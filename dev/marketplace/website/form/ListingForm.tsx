import { useState, type ReactElement } from 'react';

import { getItemAttributes } from '../../data/catalog';
import type { Item } from '../../model';
import { sendWrite } from './api';
import { AttributeFields, type Attributes } from './AttributeFields';
import { PriceField } from './PriceField';

const NO_ATTRIBUTES: Attributes = { category: null, brand: null, size: null, colour: null, condition: null };

export function ListingForm({ draft }: { draft: Item | null }): ReactElement {
  const [photos, setPhotos] = useState(draft?.photos ?? []);
  const [title, setTitle] = useState(draft?.title ?? '');
  const [description, setDescription] = useState(draft?.description ?? '');
  const [attributes, setAttributes] = useState(draft ? getItemAttributes(draft) : NO_ATTRIBUTES);
  const [amount, setAmount] = useState(draft ? draft.priceCents / 100 : null);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  function runTask(task: Promise<void>): void {
    setErrorMessage('');
    setIsBusy(true);
    task.catch((error: unknown) => setErrorMessage((error as Error).message)).finally(() => setIsBusy(false));
  }

  /** Every change event appends its files, so a repeated event duplicates the photos. */
  async function uploadPhotos(files: File[]): Promise<void> {
    for (const file of files) {
      const form = new FormData();
      form.append('photo', file);
      const { id, url } = await sendWrite<{ id: number; url: string }>('POST', '/photos', form);
      setPhotos((previousPhotos) => [...previousPhotos, { id, path: url }]);
    }
  }

  async function saveListing(mode: 'draft' | 'publish'): Promise<void> {
    const body = {
      title,
      description,
      price: amount?.toFixed(2) ?? null,
      photo_ids: photos.map(({ id }) => id),
      ...Object.fromEntries(Object.entries(attributes).map(([name, option]) => [`${name}_id`, option?.id ?? null])),
    };
    const { id } = await sendWrite<{ id: number }>(
      draft ? 'PUT' : 'POST',
      draft ? `/drafts/${draft.id}` : '/drafts',
      body,
    );
    if (mode === 'publish') await sendWrite('POST', `/drafts/${id}/publish`, {});
    location.assign(mode === 'publish' ? `items/${id}` : 'drafts');
  }

  return (
    <form className="fields" onSubmit={(event) => event.preventDefault()}>
      <section className="panel">
        <label>
          Photos
          <input
            name="photos"
            type="file"
            accept="image/*"
            multiple
            onChange={(event) => runTask(uploadPhotos(Array.from(event.target.files ?? [])))}
          />
        </label>
        <div className="thumbnails">
          {photos.map((photo, index) => (
            <img key={photo.id} src={photo.path} alt={`Photo ${index + 1}`} data-photo-id={photo.id} />
          ))}
        </div>
      </section>
      <section className="panel">
        <label>
          Title
          <input name="title" value={title} onChange={(event) => setTitle(event.target.value)} />
        </label>
        <label>
          Description
          <textarea
            name="description"
            rows={7}
            value={description}
            onChange={(event) => setDescription(event.target.value)}
          />
        </label>
      </section>
      <section className="panel">
        <AttributeFields attributes={attributes} onChange={setAttributes} />
        <PriceField initialAmount={amount} onCommit={setAmount} />
      </section>
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <div className="actions">
        <button
          type="button"
          name="save-draft"
          className="secondary"
          disabled={isBusy}
          onClick={() => runTask(saveListing('draft'))}
        >
          Save draft
        </button>
        <button type="submit" name="publish" disabled={isBusy} onClick={() => runTask(saveListing('publish'))}>
          Publish
        </button>
      </div>
    </form>
  );
}

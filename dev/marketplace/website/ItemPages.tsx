import type { ReactElement } from 'react';

import { getItemAttributes } from '../data/catalog';
import { CURRENCY, listItems, type Item, type Shop } from '../model';

export function formatPrice(cents: number): string {
  return (cents / 100).toLocaleString('en', { style: 'currency', currency: CURRENCY });
}

function ItemCard({ item }: { item: Item }): ReactElement {
  const { size } = getItemAttributes(item);
  return (
    <a className="card" href={`items/${item.id}`}>
      <img src={item.photos[0]?.path} alt="" loading="lazy" />
      {item.status !== 'active' && <span className="badge">{item.status}</span>}
      <span className="spread">
        <b>{formatPrice(item.priceCents)}</b>
        <span className="muted">♡ {item.likeCount}</span>
      </span>
      <span>{item.title}</span>
      <span className="muted">{size?.title}</span>
    </a>
  );
}

function AttributeList({ item }: { item: Item }): ReactElement {
  return (
    <dl>
      {Object.entries(getItemAttributes(item)).map(([name, option]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{option?.title ?? '—'}</dd>
        </div>
      ))}
    </dl>
  );
}

function PhotoList({ item, className }: { item: Item; className: string }): ReactElement {
  return (
    <div className={className}>
      {item.photos.map((photo, index) => (
        <img key={photo.id} src={photo.path} alt={`Photo ${index + 1}`} loading="lazy" />
      ))}
    </div>
  );
}

export function StallPage({ shop, visibleCount }: { shop: Shop; visibleCount: number }): ReactElement {
  const listings = shop.items.filter(({ status }) => status !== 'draft');
  return (
    <>
      <h1>{shop.login}</h1>
      <p className="muted">{listItems(shop, 'active').length} items for sale</p>
      <div className="grid">
        {listings.slice(0, visibleCount).map((item) => (
          <ItemCard key={item.id} item={item} />
        ))}
      </div>
      {listings.length > visibleCount && (
        <a className="button secondary" href={`?count=${listings.length}`}>
          Show all
        </a>
      )}
    </>
  );
}

export function ListingPage({ item }: { item: Item }): ReactElement {
  return (
    <article className="listing">
      <PhotoList item={item} className="gallery" />
      <div className="panel">
        <p className="muted">
          {item.sellerLogin} · ♡ {item.likeCount} {item.status !== 'active' && `· ${item.status}`}
        </p>
        <h1>{item.title}</h1>
        <p className="price">{formatPrice(item.priceCents)}</p>
        <AttributeList item={item} />
        <p className="description">{item.description}</p>
      </div>
    </article>
  );
}

export function DraftsPage({ shop }: { shop: Shop }): ReactElement {
  const drafts = listItems(shop, 'draft');
  return (
    <>
      <h1>Drafts</h1>
      <p className="muted">{drafts.length > 0 ? 'Only you can see these.' : 'You have no drafts yet.'}</p>
      {drafts.map((draft) => (
        <article key={draft.id} className="panel">
          <div className="spread">
            <h2>{draft.title}</h2>
            <span className="price">{formatPrice(draft.priceCents)}</span>
          </div>
          <PhotoList item={draft} className="thumbnails" />
          <AttributeList item={draft} />
          <p className="description">{draft.description}</p>
          <form method="post" action={`drafts/${draft.id}/delete`} className="actions">
            <a className="button" href={`drafts/${draft.id}`}>
              Review
            </a>
            <button className="secondary">Delete</button>
          </form>
        </article>
      ))}
    </>
  );
}

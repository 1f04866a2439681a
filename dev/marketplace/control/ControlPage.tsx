import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { BRANDS } from '../data/catalog';
import { FAULT_DESCRIPTIONS, FAULT_NAMES } from '../faults';
import { listItems, type Shop } from '../model';
import { formatPrice } from '../website/ItemPages';
import type { ActionName } from './actions';

function Field({ label, ...input }: { label: string } & ComponentProps<'input'>): ReactElement {
  return (
    <label>
      {label}
      <input {...input} />
    </label>
  );
}

function Select(props: { label: string; name: string; options: [string | number, string][] }): ReactElement {
  return (
    <label>
      {props.label}
      <select name={props.name}>
        {props.options.map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

interface ActionFormProps {
  shop: Shop;
  title: string;
  buttons: Partial<Record<ActionName, string>>;
  children: ReactNode;
}

function ActionForm({ shop, title, buttons, children }: ActionFormProps): ReactElement {
  return (
    <form method="post" className="panel">
      <h2>{title}</h2>
      {children}
      <div className="actions">
        {Object.entries(buttons).map(([action, text]) => (
          <button
            key={action}
            className="secondary"
            formAction={`control/shops/${encodeURIComponent(shop.login)}/${action}`}
          >
            {text}
          </button>
        ))}
      </div>
    </form>
  );
}

export function ControlPage({ shop }: { shop: Shop }): ReactElement {
  const pendingFaults = [...shop.faults].map(([name, { count }]) => `${name} × ${count}`).join(', ');

  return (
    <>
      <h1>Controls for {shop.login}</h1>
      <p className="muted">
        Active listings: {listItems(shop, 'active').length} · Drafts: {listItems(shop, 'draft').length} · Publish calls:{' '}
        {shop.publishCallCount} · Pending failures: {pendingFaults || 'none'}
      </p>
      <div className="panels">
        <ActionForm
          shop={shop}
          title="Listings"
          buttons={{ 'add-like': 'Add a like', 'update-listing': 'Update', 'delete-listing': 'Delete' }}
        >
          <Select
            label="Listing"
            name="listingId"
            options={shop.items.map((item) => [
              item.id,
              `${item.title} · ${formatPrice(item.priceCents)} · ♡ ${item.likeCount} · ${item.status}`,
            ])}
          />
          <Field label="New price in cents" name="priceCents" type="number" min={100} />
          <Select
            label="New status"
            name="status"
            options={['', 'active', 'reserved', 'hidden', 'sold'].map((status) => [status, status])}
          />
        </ActionForm>
        <ActionForm shop={shop} title="Buyers" buttons={{ 'send-message': 'Send message', 'send-offer': 'Send offer' }}>
          <Select
            label="Buyer"
            name="threadId"
            options={shop.conversations
              .filter(({ role }) => role === 'seller')
              .map(({ id, otherLogin, messages }) => [id, `${otherLogin} (${messages.length})`])}
          />
          <Field label="Message" name="text" defaultValue="Could you send the measurements?" required />
          <Field label="Offer in cents" name="priceCents" type="number" defaultValue={800} required />
        </ActionForm>
        <ActionForm shop={shop} title="Another seller" buttons={{ 'list-item': 'List a matching item' }}>
          <Field label="Title" name="title" defaultValue="Belted wool coat" required />
          <Select
            label="Brand"
            name="brand"
            options={['', ...BRANDS.map(({ title }) => title)].map((title) => [title, title])}
          />
          <Field label="Size" name="size" defaultValue="M" />
          <Field label="Price in cents" name="priceCents" type="number" defaultValue={3500} required />
        </ActionForm>
        <ActionForm shop={shop} title="Failures" buttons={{ 'inject-fault': 'Inject', 'clear-faults': 'Clear all' }}>
          <Select label="Failure" name="name" options={FAULT_NAMES.map((name) => [name, FAULT_DESCRIPTIONS[name]])} />
          <Field label="Requests that succeed first" name="skipCount" type="number" min={0} defaultValue={0} />
          <Field label="Requests that then fail" name="count" type="number" min={1} defaultValue={1} />
          <Field label="Retry-After in seconds" name="retryAfterSeconds" type="number" min={0} defaultValue={2} />
        </ActionForm>
        <ActionForm
          shop={shop}
          title="Shop"
          buttons={{ reset: 'Reset the shop', 'expire-session': 'Expire the session' }}
        >
          <Select
            label="Size after a reset"
            name="listingCount"
            options={[120, 2000, 0].map((count) => [count, `${count} listings`])}
          />
        </ActionForm>
        <form className="panel">
          <h2>Another shop</h2>
          <Field label="Username" name="login" defaultValue={shop.login} required />
          <div className="actions">
            <button className="secondary">Show its controls</button>
          </div>
        </form>
      </div>
    </>
  );
}

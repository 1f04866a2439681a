import { createRoot } from 'react-dom/client';

import type { Item } from '../../model';
import { ListingForm } from './ListingForm';

const container = document.getElementById('listing-form');
if (container) {
  const draft = JSON.parse(container.dataset.draft ?? 'null') as Item | null;
  createRoot(container).render(<ListingForm draft={draft} />);
}

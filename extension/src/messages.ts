import type { Cents } from '../../src/domain/money';
import type { Item } from '../../src/services/api/types';
import type { AttributeOption } from '../../src/services/marketplace/schemas';
import type { DraftAttribute } from '../../src/services/marketplace/types';

export interface PushCommand {
  type: 'pushItem' | 'reconcilePush';
  item: Item;
}

/** From the popup to the service worker. */
export type PopupCommand = PushCommand | { type: 'clearQueue' };

export interface FormValues {
  title: string;
  description: string;
  priceCents: Cents;
  /** In the order in which they must be chosen. */
  attributes: { name: DraftAttribute; option: AttributeOption }[];
}

/** From the service worker to the form's content script. Photos travel singly because a message has a size limit. */
export type FormCommand =
  | { type: 'readStatus' }
  | { type: 'addPhoto'; dataUrl: string }
  | { type: 'fillForm'; values: FormValues }
  | { type: 'clickSaveButton' };

/** The content script's reply to every command. */
export interface FormStatus {
  photoIds: string[];
  /** Attributes whose option the form did not offer. */
  skippedFields: DraftAttribute[];
  /** The error that the website displays. */
  errorText: string | undefined;
  /** The HTTP status of the form's latest request, or 0 when it got no response. */
  responseStatus: number | undefined;
  /** Why the command could not be completed. */
  exception?: string;
}

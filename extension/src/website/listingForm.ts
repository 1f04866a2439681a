import { createFormatters } from '../../../src/domain/formatters';
import type { Cents } from '../../../src/domain/money';
import type { AttributeOption } from '../../../src/services/marketplace/schemas';
import type { DraftAttribute } from '../../../src/services/marketplace/types';
import type { FormValues } from '../messages';
import { setInputFiles, setInputValue, waitUntil } from './dom';

export const LISTING_FORM_PATH = '/items/new';

/** There is deliberately no selector for Publish. The form is never submitted either, since Publish is its default. */
const SELECTORS = {
  photos: 'input[name="photos"]',
  thumbnail: 'img[data-photo-id]',
  title: 'input[name="title"]',
  description: 'textarea[name="description"]',
  price: 'input[name="price"]',
  saveButton: 'button[name="save-draft"]:enabled',
  error: 'form [role="alert"]',
};

/** The requests with which the form uploads photos and saves. */
const WRITE_URL_PATTERN = /\/api\/v1\/(session\/csrf-token|photos|drafts)$/;

const ELEMENT_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

function waitForElement(selector: string): Promise<HTMLElement> {
  return waitUntil(() => document.querySelector<HTMLElement>(selector), selector, ELEMENT_TIMEOUT_MS);
}

export function readPhotoIds(): string[] {
  const thumbnails = [...document.querySelectorAll<HTMLElement>(SELECTORS.thumbnail)];
  return thumbnails.flatMap((thumbnail) => thumbnail.dataset.photoId ?? []);
}

export function readErrorText(): string | undefined {
  return document.querySelector(SELECTORS.error)?.textContent;
}

/** The error text does not tell a refusal from a timeout or a rate limit, and the status does. */
export function readResponseStatus(): number | undefined {
  const requests = performance.getEntriesByType('resource') as PerformanceResourceTiming[];
  return requests.findLast(({ name }) => WRITE_URL_PATTERN.test(name))?.responseStatus;
}

async function uploadPhotos(photos: File[]): Promise<void> {
  setInputFiles((await waitForElement(SELECTORS.photos)) as HTMLInputElement, photos);
  const hasEnded = (): boolean => readPhotoIds().length === photos.length || readErrorText() !== undefined;
  await waitUntil(hasEnded, `${photos.length} thumbnails`, UPLOAD_TIMEOUT_MS * photos.length);
}

async function enterPrice(priceCents: Cents): Promise<void> {
  const input = await waitForElement(SELECTORS.price);
  setInputValue(input, createFormatters(navigator.language).formatPriceInput(priceCents));
  // blur() raises no event in a background tab.
  input.dispatchEvent(new FocusEvent('focusout', { bubbles: true }));
}

async function chooseOption(name: DraftAttribute, option: AttributeOption): Promise<void> {
  const dropdown = `[data-field="${name}"]`;
  const toggle = await waitForElement(`${dropdown} [role="combobox"]`);
  toggle.click();
  if (name === 'brand') setInputValue(await waitForElement(`${dropdown} input[type="search"]`), option.title);
  (await waitForElement(`${dropdown} [role="option"][data-id="${option.id}"]`)).click();
  await waitUntil(() => toggle.textContent === option.title, `${name} to be ${option.title}`, ELEMENT_TIMEOUT_MS);
}

/** Returns the attributes whose option the form did not offer. */
export async function fillForm(values: FormValues, photos: File[]): Promise<DraftAttribute[]> {
  await uploadPhotos(photos);
  setInputValue(await waitForElement(SELECTORS.title), values.title);
  setInputValue(await waitForElement(SELECTORS.description), values.description);
  await enterPrice(values.priceCents);

  const skippedFields: DraftAttribute[] = [];
  for (const { name, option } of values.attributes) {
    await chooseOption(name, option).catch(() => skippedFields.push(name));
  }
  return skippedFields;
}

export async function clickSaveButton(): Promise<void> {
  // A full buffer would hide the save request from `readResponseStatus`.
  performance.clearResourceTimings();
  (await waitForElement(SELECTORS.saveButton)).click();
}

import { browser } from 'wxt/browser';
import { defineContentScript } from 'wxt/utils/define-content-script';

import type { DraftAttribute } from '../../../src/services/marketplace/types';
import { config } from '../config';
import type { FormCommand, FormStatus } from '../messages';
import {
  clickSaveButton,
  fillForm,
  LISTING_FORM_PATH,
  readErrorText,
  readPhotoIds,
  readResponseStatus,
} from '../website/listingForm';

/** Does nothing until the service worker sends a command, which it does only to a tab that it opened. */
export default defineContentScript({
  matches: [config.marketplace.origin + LISTING_FORM_PATH],
  main() {
    const photos: File[] = [];
    let skippedFields: DraftAttribute[] = [];

    async function runCommand(command: FormCommand): Promise<void> {
      switch (command.type) {
        case 'readStatus':
          return;
        case 'addPhoto': {
          const blob = await (await fetch(command.dataUrl)).blob();
          photos.push(new File([blob], `photo-${photos.length + 1}.jpg`, { type: blob.type }));
          return;
        }
        case 'fillForm':
          skippedFields = await fillForm(command.values, photos);
          return;
        case 'clickSaveButton':
          return clickSaveButton();
      }
    }

    function readStatus(exception?: string): FormStatus {
      return {
        photoIds: readPhotoIds(),
        skippedFields,
        errorText: readErrorText(),
        responseStatus: readResponseStatus(),
        exception,
      };
    }

    browser.runtime.onMessage.addListener((command: FormCommand, _sender, sendResponse) => {
      runCommand(command).then(
        () => sendResponse(readStatus()),
        (error: unknown) => sendResponse(readStatus(String(error))),
      );
      // Keeps the message channel open for the asynchronous response.
      return true;
    });
  },
});

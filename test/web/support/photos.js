import {expect} from '@playwright/test';
import {drawShadeView} from '../../../dev/seed/illustrations/frontalViews.mjs';
import {renderPhoto} from '../../../dev/seed/illustrations/renderPhoto.mjs';
import {clickButton, getControl} from './interactions';

/** Renders one of the seed's illustrations to a JPEG file. */
export async function createPhotoFile(shade) {
  const {photo} = await renderPhoto(drawShadeView({shade, preparedTeeth: []}));
  return {name: `shade-${shade}.jpg`, mimeType: 'image/jpeg', buffer: photo};
}

/** Attaches one photo per shade, each through the file chooser that the button sourceName opens. */
export async function attachPhotos(page, sourceName, shades) {
  for (const [index, shade] of shades.entries()) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, sourceName)]);
    await fileChooser.setFiles(await createPhotoFile(shade));
    await expect(getControl(page, 'button', `Remove photo ${index + 1}`)).toBeVisible();
  }
}

/** Waits until the screen shows photoCount thumbnails that the browser has decoded. */
export function expectDecodedPhotos(page, photoCount) {
  const images = getControl(page, 'button', /^Photo \d+ of \d+/).locator('img');
  const countDecoded = () => images.evaluateAll(elements => elements.filter(image => image.naturalWidth > 0).length);
  return expect.poll(countDecoded).toBe(photoCount);
}

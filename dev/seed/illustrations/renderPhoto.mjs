import sharp from 'sharp';

const THUMBNAIL_WIDTH = 480;

/** Renders svg to the JPEG bytes of a photo and of its thumbnail. */
export async function renderPhoto(svg) {
  const photo = await sharp(Buffer.from(svg)).jpeg({quality: 85}).toBuffer();
  return {photo, thumbnail: await sharp(photo).resize(THUMBNAIL_WIDTH).toBuffer()};
}

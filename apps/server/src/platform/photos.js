import {buffer} from 'node:stream/consumers';
import {Problem} from '@telehealth/rules/problems';
import {fileTypeFromBuffer} from 'file-type';
import sharp from 'sharp';

const MAX_MEGAPIXELS = 64;
const LONGEST_SIDE = 1600;
const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

// An upright JPEG small enough for a weak connection, without the metadata
// that says where it was taken.
export const preparePhoto = async (chunks) => {
  const bytes = await buffer(chunks);
  const unreadable = () => {
    throw new Problem('image_unreadable', {
      details: {megapixels: MAX_MEGAPIXELS},
    });
  };
  if (!PHOTO_TYPES.includes((await fileTypeFromBuffer(bytes))?.mime)) {
    unreadable();
  }
  return sharp(bytes, {limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'error'})
    .rotate()
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer()
    .catch(unreadable);
};

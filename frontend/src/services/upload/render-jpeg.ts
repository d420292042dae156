import {
  ANALYSIS_LONG_EDGE,
  type PhotoEdit,
  type PixelSize,
  planEdit,
} from '@event-photo-sales/contract';
import { newId } from '@/utils/new-id';
import type { OpenImage } from './device/device.types';
import { openImage } from './device/open-image';
import { shelf } from './device/shelf';
import {
  type Choices,
  originalOf,
  type Prepared,
  recipeOf,
  switchesOf,
  type UploadItem,
} from './upload-item';

const UNEDITED: PhotoEdit = { rotate: 0, crop: null };
const THUMBNAIL = { longEdge: 320, quality: 75 };
const ANALYSIS_COPY = { longEdge: ANALYSIS_LONG_EDGE, quality: 85 };

export class UnreadablePhoto extends Error {}

function within({ width, height }: PixelSize, longEdge: number): PixelSize {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const side = (pixels: number) => Math.max(1, Math.round(pixels * scale));
  return { width: side(width), height: side(height) };
}

async function render(
  source: string,
  { longEdge, quality }: Choices['settings'],
  plan: (image: OpenImage) => PhotoEdit = () => UNEDITED,
) {
  const image = await openImage(source).catch((error) => {
    throw new UnreadablePhoto(String(error));
  });
  try {
    const edit = plan(image);
    const size = within(edit.crop ?? image, longEdge);
    // A new name each time, so that no image cache shows an earlier edit.
    const file = `${newId()}.jpg`;
    await image.saveJpeg(file, { ...edit, size, quality });
    return { file, size, edit };
  } finally {
    image.close();
  }
}

export const renderAnalysisCopy = async (item: UploadItem): Promise<string> =>
  (await render(originalOf(item), ANALYSIS_COPY)).file;

export async function renderForSending(
  item: UploadItem,
  choices: Choices,
): Promise<Prepared> {
  const { analysis } = item;
  const switches = switchesOf(item, choices);
  let cropped = false;
  const { file, size, edit } = await render(
    originalOf(item),
    choices.settings,
    (image) => {
      if (!analysis) return UNEDITED;
      const planned = planEdit(image, analysis, switches);
      // Straightening trims the corners too, which is no crop to the runners.
      const trimmed = planEdit(image, analysis, { ...switches, crop: false });
      cropped = JSON.stringify(planned.crop) !== JSON.stringify(trimmed.crop);
      return planned;
    },
  );
  const thumbnail = await render(file, THUMBNAIL).catch(async (error) => {
    await shelf.remove(file);
    throw error;
  });
  return {
    ...size,
    file,
    thumbnail: thumbnail.file,
    recipe: recipeOf(item, choices),
    cropped,
    straightened: edit.rotate !== 0,
  };
}

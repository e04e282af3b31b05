import { round } from 'es-toolkit';
import { escape as escapeHtml } from 'html-escaper';
import { formatDate } from 'src/domain/dates';
import { buildMarkupSvg } from 'src/domain/markup/markupSvg';
import type { PhotoContent } from 'src/types/records';
import {
  createRow,
  createText,
  padBlock,
  stackBlocks,
  type Block,
} from './blocks';
import { PHOTO_GAP, type PhotoFrame } from './photoRows';
import type { PhotoImage, ReportImages } from './reportPartInput';

/** A web view does not draw an image that rounds to no pixels. */
const MIN_IMAGE_EDGE = 2;

/** The CSS padding that letterboxes a photo in a frame of another shape. */
function getFramePadding({ photo, width, height }: PhotoFrame): string {
  const scale = Math.min(width / photo.width, height / photo.height);
  const imageWidth = Math.max(photo.width * scale, MIN_IMAGE_EDGE);
  const imageHeight = Math.max(photo.height * scale, MIN_IMAGE_EDGE);
  const vertical = round((height - imageHeight) / 2, 2);
  const horizontal = round((width - imageWidth) / 2, 2);
  return `padding:${vertical}px ${horizontal}px`;
}

function renderPhoto(frame: PhotoFrame, image: PhotoImage | undefined): string {
  const size = `width:${frame.width}px;height:${frame.height}px`;
  if (!image) {
    return `<div class="placeholder filled neutral label" style="${size}">Photo not available</div>`;
  }
  const { photo } = frame;
  const marksSvg = image.isFlattened ? '' : buildMarkupSvg(photo.markup, photo);
  const imageHtml = `<img src="${escapeHtml(image.path)}" alt="">`;
  const style = `${size};${getFramePadding(frame)}`;
  return `<div class="photo" style="${style}">${imageHtml}${marksSvg}</div>`;
}

function createCaption(photo: PhotoContent, width: number): Block {
  const date = formatDate(photo.createdAt);
  return photo.isAfter
    ? createText(`After · ${date}`, 'strongCaption', width, 'primary')
    : createText(date, 'caption', width, 'neutral');
}

/** Photos side by side, each above its date. */
export function createPhotoRow(
  frames: PhotoFrame[],
  images: ReportImages,
): Block {
  const cells = frames.map(frame => {
    const { photo, width, height } = frame;
    const html = renderPhoto(frame, images.photos.get(photo.id));
    const caption = padBlock(createCaption(photo, width), 3, 0);
    return { width, block: stackBlocks([{ html, height }, caption]) };
  });
  return createRow(cells, PHOTO_GAP);
}

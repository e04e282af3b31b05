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

function renderPhoto(frame: PhotoFrame, image: PhotoImage | undefined): string {
  const size = `width:${frame.width}px;height:${frame.height}px`;
  if (!image) {
    return `<div class="placeholder filled neutral label" style="${size}">Photo not available</div>`;
  }
  const { photo } = frame;
  const marksSvg = image.isFlattened ? '' : buildMarkupSvg(photo.markup, photo);
  const imageHtml = `<img src="${escapeHtml(image.path)}" alt="">`;
  return `<div class="photo" style="${size}">${imageHtml}${marksSvg}</div>`;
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

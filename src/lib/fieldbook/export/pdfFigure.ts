import {
  BADGE_DIAMETER,
  fitPhoto,
  layOutMarks,
  measureDistance,
  RING_DIAMETER,
  type MarkLayout,
  type Size,
} from '../../investigations/marks';
import type { ExportRecord } from './exportRecord';
import { buildMarkup, type Content, type Markup } from './markup';
import type { PdfPhotos } from './pdfPhotos';

/** The width of the page between its margins, in the units of the sizes below. */
const CONTENT_WIDTH = 680;
const LEAD_PHOTO_LIMITS = { width: CONTENT_WIDTH, height: 560, area: 126_000 };
const OTHER_PHOTO_LIMITS = { width: 328, height: 400, area: 80_000 };
/** Leaves room for the numbers of marks beside a narrow photo. */
const MIN_FRAME_SIDE = 140;

/** Gives a panorama or a core column the same area as any other photo, where the page allows. */
function getFrameSize({ width, height }: Size, limits: typeof LEAD_PHOTO_LIMITS): Size {
  const areaScale = Math.sqrt(limits.area / (width * height));
  const scale = Math.min(areaScale, limits.width / width, limits.height / height);
  return {
    width: Math.max(Math.round(width * scale), MIN_FRAME_SIDE),
    height: Math.max(Math.round(height * scale), MIN_FRAME_SIDE),
  };
}

function renderRing({ ringCenter: ring, badgeCenter: badge }: MarkLayout): Markup {
  const radius = RING_DIAMETER / 2;
  const edgeFraction = radius / Math.max(measureDistance(ring, badge), radius);
  const edgeX = ring.x + (badge.x - ring.x) * edgeFraction;
  const edgeY = ring.y + (badge.y - ring.y) * edgeFraction;
  const outline = buildMarkup`<circle cx="${ring.x}" cy="${ring.y}" r="${radius}"/><path d="M${edgeX} ${edgeY}L${badge.x} ${badge.y}"/>`;
  return buildMarkup`<g fill="none" stroke="#000" stroke-width="5">${outline}</g><g fill="none" stroke="#FFF" stroke-width="2.5">${outline}</g>`;
}

function renderBadge({ number, badgeCenter: { x, y } }: MarkLayout): Markup {
  return buildMarkup`<circle cx="${x}" cy="${y}" r="${BADGE_DIAMETER / 2}" fill="#4DA3FF" stroke="#000" stroke-width="2"/>
    <text x="${x}" y="${y}" dy="0.35em" text-anchor="middle" font-size="13" font-weight="600">${number}</text>`;
}

/** Returns one figure for each photo of `record`, with its marks. */
export function renderFigures(record: ExportRecord, photos: PdfPhotos): Content[] {
  return record.photos.map(({ id }, index) => {
    const photo = photos.get(id);
    if (!photo) {
      return buildMarkup`<figure class="missing muted">Photo ${index + 1} wasn’t available on this phone.</figure>`;
    }
    const frame = getFrameSize(photo, index === 0 ? LEAD_PHOTO_LIMITS : OTHER_PHOTO_LIMITS);
    const { left, top, width, height } = fitPhoto(photo, frame);
    const marks = layOutMarks(record.observations, { ...photo, id }, frame);
    const caption = [
      record.photos.length > 1 && `Photo ${index + 1}`,
      record.result && !record.result.analyzedImageIds.includes(id) && 'Not analysed',
      photo.isPreview && 'Preview: the full-size photo wasn’t available',
    ].filter(Boolean);
    const widthPercent = (100 * frame.width) / CONTENT_WIDTH;
    return buildMarkup`<figure class="${widthPercent < 50 && 'narrow'}" style="width: ${widthPercent}%">
      <svg viewBox="0 0 ${frame.width} ${frame.height}">
        <image x="${left}" y="${top}" width="${width}" height="${height}" href="data:image/${photo.format};base64,${{ html: photo.base64 }}"/>
        ${marks.map(renderRing)}${marks.map(renderBadge)}
      </svg>
      ${caption.length > 0 && buildMarkup`<figcaption>${caption.join(' · ')}</figcaption>`}
    </figure>`;
  });
}

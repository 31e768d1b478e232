import buildMarkup from './buildMarkup';
import { renderLines } from './renderTable';

/** Renders those of `photos`, each `{photoKey, title, takenAt}`, that are in the report's `thumbnails`. */
export default function renderPhotos(photos, { thumbnails, timezone }, { t, formatters }) {
  const photoElements = photos
    .filter(({ photoKey }) => thumbnails?.has(photoKey))
    .map(({ photoKey, title, takenAt }) => {
      const dataUri = thumbnails.get(photoKey);
      const picture = dataUri
        ? buildMarkup`<img alt="" src="${dataUri}">`
        : buildMarkup`<span class="missing danger">${t('inspection.photoMissing')}</span>`;
      const caption = renderLines(title, formatters.formatDateTime(takenAt, timezone));
      return buildMarkup`<figure>${picture}<figcaption>${caption}</figcaption></figure>`;
    });
  return photoElements.length > 0 && buildMarkup`<div class="photos">${photoElements}</div>`;
}

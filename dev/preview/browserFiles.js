export async function encodeJpeg(svg, { width, height, quality }) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d').drawImage(image, 0, 0, width, height);
  return canvas.toDataURL('image/jpeg', quality);
}

/** Downloads what the app shares. A PDF downloads as the HTML that the device would render. */
export function downloadSharedItem({ fileName = 'shared.txt', text, html, bytes, uri }) {
  const href = uri ?? URL.createObjectURL(new Blob([html ?? bytes ?? text]));
  Object.assign(document.createElement('a'), { href, download: html ? `${fileName}.html` : fileName }).click();
}

export function pickFiles({ isMultiple }) {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: isMultiple });
  return new Promise((resolve) => {
    input.onchange = () =>
      resolve([...input.files].map((file) => ({ name: file.name, sizeBytes: file.size, uploadPart: file })));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

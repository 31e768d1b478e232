/** Renders each label of a ZPL job as a base64 PNG with one pixel per dot. */
export async function renderZpl(zpl) {
  // The renderer is 9 MB of WebAssembly, so it loads on first use.
  const { ready } = await import('zpl-renderer-js');
  const { api } = await ready;
  const [, width, height] = zpl.match(/\^PW(\d+)\^LL(\d+)/);
  const dotsPerMm = 8;
  return api.zplToBase64MultipleAsync(zpl, width / dotsPerMm, height / dotsPerMm, dotsPerMm);
}

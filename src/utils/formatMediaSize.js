export default function formatMediaSize(t, { widthMm, heightMm }) {
  return t(heightMm ? 'printers.labelSize' : 'printers.rollSize', { widthMm, heightMm });
}

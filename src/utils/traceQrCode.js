import createQrCode from 'qrcode-generator';

const AUTOMATIC_VERSION = 0;

/** Returns the QR code of `data` as an SVG `path` on a square of `moduleCount` units. */
export default function traceQrCode(data) {
  const qrCode = createQrCode(AUTOMATIC_VERSION, 'M');
  qrCode.addData(data);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  const indexes = Array.from({ length: moduleCount }, (_value, index) => index);
  const squares = indexes.flatMap((row) =>
    indexes.filter((column) => qrCode.isDark(row, column)).map((column) => `M${column} ${row}h1v1h-1z`),
  );
  return { moduleCount, path: squares.join('') };
}

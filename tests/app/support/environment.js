const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const sharp = require('sharp');
const initSqlJs = require('sql.js');
const sendServerCommand = require('./sendServerCommand');

async function encodeJpeg(svg, { width, height, quality }) {
  const jpeg = await sharp(Buffer.from(svg))
    .resize(width, height)
    .jpeg({ quality: quality * 100 })
    .toBuffer();
  return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
}

/** Exposes Node's own networking, which jest-expo replaces with stubs, and native modules as the global `nodeHost`. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const SQL = await initSqlJs();
    this.global.nodeHost = { fetch, FormData, Blob, Response, crypto, sharp, encodeJpeg, SQL, sendServerCommand };
  }
};

const { existsSync } = require('node:fs');
const path = require('node:path');

const findServiceFile = (fileName) => (existsSync(path.join(__dirname, fileName)) ? `./${fileName}` : undefined);

const androidServiceFile = findServiceFile('google-services.json');
const iosServiceFile = findServiceFile('GoogleService-Info.plist');

// Without a service file, Firebase's config plugins fail prebuild and its native modules fail at start.
module.exports = { androidServiceFile, iosServiceFile, hasFirebase: Boolean(androidServiceFile || iosServiceFile) };

const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Creates an empty `filePath`, and returns false if it exists. Of concurrent processes, only one gets true. */
module.exports = function claimFile(filePath) {
  mkdirSync(path.dirname(filePath), { recursive: true });
  try {
    writeFileSync(filePath, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
};

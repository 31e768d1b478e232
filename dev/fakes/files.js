/** Records what the app hands to the share sheet, and passes it to `onShare`. */
export function createFakeSharing(onShare) {
  const sharedItems = [];
  let hasExport = false;
  async function recordItem(item) {
    hasExport ||= 'fileName' in item;
    sharedItems.push(item);
    onShare?.(item);
  }
  return {
    sharedItems,
    shareText: (text) => recordItem({ text }),
    shareFile: recordItem,
    sharePdf: recordItem,
    shareStoredFile: recordItem,
    viewStoredFile: recordItem,
    async deleteExports() {
      hasExport = false;
    },
    /** Tells whether a device's cache would hold a shared file. */
    hasExport: () => hasExport,
  };
}

export function createFakeDocumentPicker() {
  let nextFiles = [];
  let hasCopies = false;
  return {
    async pickFiles() {
      const files = nextFiles;
      nextFiles = [];
      hasCopies ||= files.length > 0;
      return files.map(({ name, blob }) => ({ name, sizeBytes: blob.size, uploadPart: blob }));
    },
    async deleteCopies() {
      hasCopies = false;
    },
    /** Tells whether a device's cache would hold a picked file. */
    hasCopies: () => hasCopies,
    /** Sets the `{name, blob}` files that the user chooses next. */
    setNextFiles(files) {
      nextFiles = files;
    },
  };
}

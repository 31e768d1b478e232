/** Records what the app hands to the share sheet, and passes it to `onShare`. */
export function createFakeSharing(onShare) {
  const sharedItems = [];
  async function recordItem(item) {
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
  };
}

export function createFakeDocumentPicker() {
  let nextFiles = [];
  return {
    async pickFiles() {
      const files = nextFiles;
      nextFiles = [];
      return files.map(({ name, blob }) => ({ name, sizeBytes: blob.size, uploadPart: blob }));
    },
    /** Sets the `{name, blob}` files that the user chooses next. */
    setNextFiles(files) {
      nextFiles = files;
    },
  };
}

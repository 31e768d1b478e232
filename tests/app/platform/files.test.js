import nativeModules from './nativeModules';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform, Share } from 'react-native';
import documentPicker from '../../../src/platform/documentPicker';
import photoFiles from '../../../src/platform/photoFiles';
import sharing from '../../../src/platform/sharing';

const JPEG_OPTIONS = { width: 1200, height: 1600, quality: 0.7 };

function writeCacheFile(fileName, text) {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

function stubImageManipulator() {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: writeCacheFile('resized.jpg', 'JPEG') })),
    release: jest.fn(),
  };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
  nativeModules.imageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

describe('photoFiles', () => {
  afterEach(() => photoFiles.deleteDirectory('photos'));

  test('saveJpeg encodes at the requested size and quality', async () => {
    const { context, image } = stubImageManipulator();

    await photoFiles.saveJpeg('file:///capture.jpg', 'photos/ana/1.jpg', JPEG_OPTIONS);

    expect(context.resize).toHaveBeenCalledWith({ width: 1200, height: 1600 });
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  test('saveJpeg moves the photo from the cache into the document directory', async () => {
    stubImageManipulator();

    await photoFiles.saveJpeg('file:///capture.jpg', 'photos/ana/1.jpg', JPEG_OPTIONS);

    expect(await new File('file:///mock/document/photos/ana/1.jpg').text()).toBe('JPEG');
    expect(new File(Paths.cache, 'resized.jpg').exists).toBe(false);
  });

  test('saveJpeg flushes the photo before the move, and its directory afterwards', async () => {
    stubImageManipulator();
    const flushes = [];
    nativeModules.fileFlush.flushAsync.mockImplementation(async (uri) => {
      flushes.push({ uri, isMoved: photoFiles.hasFile('photos/ana/1.jpg') });
    });

    await photoFiles.saveJpeg('file:///capture.jpg', 'photos/ana/1.jpg', JPEG_OPTIONS);

    expect(flushes).toEqual([
      { uri: 'file:///mock/cache/resized.jpg', isMoved: false },
      { uri: expect.stringMatching(/^file:\/\/\/mock\/document\/photos\/ana\/?$/), isMoved: true },
    ]);
  });

  test('saveJpeg stores no photo when the flush fails', async () => {
    stubImageManipulator();
    nativeModules.fileFlush.flushAsync.mockRejectedValue(new Error('EIO'));

    await expect(photoFiles.saveJpeg('file:///capture.jpg', 'photos/1.jpg', JPEG_OPTIONS)).rejects.toThrow('EIO');

    expect(photoFiles.hasFile('photos/1.jpg')).toBe(false);
  });

  test('saveJpeg releases its bitmaps when encoding fails', async () => {
    const { context, image } = stubImageManipulator();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photoFiles.saveJpeg('file:///capture.jpg', 'photos/1.jpg', JPEG_OPTIONS)).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });

  test('saveBytes stores the bytes where hasFile finds them', async () => {
    await photoFiles.saveBytes('photos/ana/1.jpg', new TextEncoder().encode('JPEG'));

    expect(await new File('file:///mock/document/photos/ana/1.jpg').text()).toBe('JPEG');
    expect(['photos/ana/1.jpg', 'photos/ana/2.jpg'].map(photoFiles.hasFile)).toEqual([true, false]);
  });

  test('listFiles returns paths relative to the document directory', async () => {
    stubImageManipulator();
    await photoFiles.saveJpeg('file:///capture.jpg', 'photos/ana/1.jpg', JPEG_OPTIONS);

    expect(await photoFiles.listFiles('photos/ana')).toEqual(['photos/ana/1.jpg']);
  });

  test('listFiles returns no path for a missing directory', async () => {
    expect(await photoFiles.listFiles('photos/ana')).toEqual([]);
  });

  test('getUri resolves a path in the current document directory', () => {
    expect(photoFiles.getUri('photos/ana/1.jpg')).toBe('file:///mock/document/photos/ana/1.jpg');
  });

  test('getUploadPart returns null for a missing file', async () => {
    expect(await photoFiles.getUploadPart('photos/ana/1.jpg')).toBeNull();
  });

  test('deleteFile succeeds for a missing file', async () => {
    await expect(photoFiles.deleteFile('photos/ana/1.jpg')).resolves.toBeUndefined();
  });

  test('deleteCapture deletes the full-size photo', async () => {
    const uri = writeCacheFile('capture.jpg', 'JPEG');

    await photoFiles.deleteCapture(uri);

    expect(new File(uri).exists).toBe(false);
  });
});

describe('sharing', () => {
  const getSharedFile = () => new File(nativeModules.sharing.shareAsync.mock.lastCall[0]);
  const shareCsv = (fileName) => sharing.shareFile({ fileName, mimeType: 'text/csv', text: 'Feijão;4' });

  test('shareText opens the share sheet with the text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText('6 kg de feijão');

    expect(share).toHaveBeenCalledWith({ message: '6 kg de feijão' });
  });

  test('shareFile shares a file that holds the text', async () => {
    await shareCsv('count.csv');

    expect(await getSharedFile().text()).toBe('Feijão;4');
  });

  test('shareFile keeps a fileName with separators inside the export directory', async () => {
    await shareCsv('../Bar & Grill [2] 50%.csv');

    expect(getSharedFile().uri).toBe('file:///mock/cache/exports/..-Bar-Grill-2-50-.csv');
  });

  test('shareFile deletes the previous export', async () => {
    await shareCsv('first.csv');
    await shareCsv('second.csv');

    expect(new Directory(Paths.cache, 'exports').list().map((file) => file.name)).toEqual(['second.csv']);
  });

  test('deleteExports deletes the last export', async () => {
    await shareCsv('people.csv');

    await sharing.deleteExports();

    expect(getSharedFile().exists).toBe(false);
  });

  function viewPdf() {
    const uri = writeCacheFile('stored.pdf', '%PDF');
    return sharing.viewStoredFile({ uri, fileName: 'licence.pdf', mimeType: 'application/pdf' });
  }

  test('viewStoredFile opens a viewer on Android and the share sheet on iOS', async () => {
    const calls = { android: nativeModules.intentLauncher.startActivity, ios: nativeModules.sharing.shareAsync };

    await viewPdf();

    expect(Object.keys(calls).filter((platform) => calls[platform].mock.lastCall)).toEqual([Platform.OS]);
  });

  test('viewStoredFile shares a named copy when no app can view the file', async () => {
    nativeModules.intentLauncher.startActivity.mockRejectedValue(new Error('No Activity found to handle Intent'));

    await viewPdf();

    expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['licence.pdf', '%PDF']);
  });

  test('sharePdf shares the rendered PDF under fileName', async () => {
    nativeModules.print.printToFileAsync.mockResolvedValue({ uri: writeCacheFile('3F2A.pdf', '%PDF') });

    await sharing.sharePdf({ fileName: 'report.pdf', html: '<p>Centro</p>' });

    expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['report.pdf', '%PDF']);
  });

  test("sharePdf overrides the device's font scale", async () => {
    const { printToFileAsync } = nativeModules.print;
    printToFileAsync.mockResolvedValue({ uri: writeCacheFile('7D4E.pdf', '%PDF') });

    await sharing.sharePdf({ fileName: 'report.pdf', html: '<p>Centro</p>' });

    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
  });
});

describe('documentPicker', () => {
  const pickXmlFiles = () => documentPicker.pickFiles({ mimeTypes: ['text/xml'], isMultiple: true });

  test('pickFiles returns the original name and the size of a file whose provider reports no size', async () => {
    const assets = [{ name: 'nota.xml', uri: writeCacheFile('9B1C.xml', '<NFe/>') }];
    nativeModules.documentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });

    expect(await pickXmlFiles()).toEqual([{ name: 'nota.xml', sizeBytes: 6, uploadPart: expect.any(File) }]);
  });

  test('deleteCopies deletes the cached copy of a picked file', async () => {
    new Directory(Paths.cache, 'DocumentPicker').create();
    const uri = writeCacheFile('DocumentPicker/5E7A.pfx', 'PKCS12');

    await documentPicker.deleteCopies();

    expect(new File(uri).exists).toBe(false);
  });

  test('pickFiles returns no file when the user cancels', async () => {
    nativeModules.documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickXmlFiles()).toEqual([]);
  });
});

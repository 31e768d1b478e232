import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { createEmitter } from './emitter.js';
import { drawKitchenPicture } from './kitchenPicture.js';
import { createFakePermission } from './permission.js';

/** A camera whose photos are SVG drawings under `cache/` in `storage`. */
export function createFakeCamera(storage) {
  const permission = createFakePermission();
  const qrCodes = createEmitter();
  let photoSize = { width: 3000, height: 4000 };
  let pictureSeed = Date.now();

  async function takePhoto() {
    if (!permission.isGranted()) throw new Error('Missing camera permission');
    pictureSeed += 1;
    const uri = `cache/capture-${pictureSeed}.jpg`;
    storage.set(uri, drawKitchenPicture(pictureSeed));
    return { uri, ...photoSize };
  }

  function Viewfinder({ ref, style, onReady, onQrCode }) {
    const reportReady = useEffectEvent(() => onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      reportReady();
    }, []);
    useEffect(() => onQrCode && qrCodes.subscribe(onQrCode), [onQrCode]);
    return (
      <View style={style}>
        <SvgXml xml={drawKitchenPicture(0)} width="100%" height="100%" />
      </View>
    );
  }

  return {
    ...permission,
    Viewfinder,
    takePhoto,
    showQrCode: qrCodes.emit,
    setPhotoSize(size) {
      photoSize = size;
    },
  };
}

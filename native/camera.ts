import { reloadAppAsync } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Camera, Picture } from '../app/device';
import { permissionOf } from './permission';

function pictureOf({ assets }: ImagePicker.ImagePickerResult): Picture | null {
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, width: asset.width, height: asset.height } : null;
}

/**
 * When Android destroys our screen behind the camera but keeps the process, the call never ends, and the library
 * answers every later one with "cancelled" until it is loaded afresh.
 */
let call: 'none' | 'open' | 'abandoned' = 'none';

export const camera: Camera = {
  permission: async () => permissionOf(await ImagePicker.getCameraPermissionsAsync()),
  async ask() {
    await ImagePicker.requestCameraPermissionsAsync();
  },
  async capture() {
    // As after a kill, this never resolves, and the app comes back to where the worker was.
    if (call === 'abandoned') return reloadAppAsync('camera').then(() => new Promise<never>(() => undefined));
    call = 'open';
    try {
      // Full quality, so that the picture is compressed only once.
      return pictureOf(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: 1 }));
    } finally {
      call = 'none';
    }
  },
  async pendingCapture() {
    if (call === 'open') call = 'abandoned';
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? pictureOf(result) : null;
  },
  async toJpeg(picture, { resize, quality }) {
    const context = ImageManipulator.manipulate(picture.uri);
    if (resize) context.resize(resize);
    // A decoded photo takes tens of megabytes, which a cheap phone cannot leave to the garbage collector.
    const image = await context.renderAsync().finally(() => context.release());
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    const { uri, width, height } = await saving.finally(() => image.release());
    return { uri, width, height };
  },
};

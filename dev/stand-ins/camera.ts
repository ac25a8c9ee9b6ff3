import type { Camera, Picture } from '../../app/device';
import { existing, type CacheFolder } from './files';
import { prompt } from './permissions';
import type { AppProcess } from './process';
import type { PhoneStore } from './state';
import { requireSpace } from './storage';

const GREY_JPEG =
  '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAADAAQDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AKAA/9k=';

export type Shot = Picture & { content: Blob };

/** Makes and converts the pictures. The phone around it adds permission and the cache folder. */
export interface Lens {
  capture(): Promise<Shot | null>;
  toJpeg(shot: Shot, options: Parameters<Camera['toJpeg']>[1]): Promise<Shot>;
}

/** Reports the sizes of a 12-megapixel camera, around a tiny JPEG that a server accepts. */
export function greyLens(): Lens {
  const content = new Blob([Uint8Array.from(atob(GREY_JPEG), (byte) => byte.charCodeAt(0))]);
  let count = 0;
  const shot = (width: number, height: number): Shot => ({
    uri: `file:///cache/${++count}.jpg`,
    width: Math.round(width),
    height: Math.round(height),
    content,
  });
  return {
    capture: async () => shot(4000, 3000),
    async toJpeg({ width, height }, { resize = { width } }) {
      // Like the real library, it enlarges a small picture if asked to.
      const scale = 'width' in resize ? resize.width / width : resize.height / height;
      return shot(width * scale, height * scale);
    },
  };
}

/** The camera app, which outlives ours. It gives each run of our app its `Camera`. */
export function fakeCameraApp(
  store: PhoneStore,
  lens: Lens,
  cache: CacheFolder,
): (app: AppProcess) => Camera {
  let uncollected: Picture | null = null;

  function saveToCache({ content, ...picture }: Shot): Picture {
    requireSpace(store);
    cache.set(picture.uri, content);
    return picture;
  }

  return (app) => {
    const camera = app.calls<Camera>('camera', {
      permission: async () => store.getState().permissions.camera,
      ask: () => prompt(store, 'camera'),
      async capture() {
        if (store.getState().permissions.camera !== 'granted') throw new Error('Missing camera permission');
        const shot = await lens.capture();
        uncollected = shot && saveToCache(shot);
        return uncollected;
      },
      async pendingCapture() {
        const picture = store.getState().platform === 'android' ? uncollected : null;
        uncollected = null;
        return picture;
      },
      async toJpeg(picture, options) {
        const content = existing(cache.get(picture.uri), picture.uri);
        return saveToCache(await lens.toJpeg({ ...picture, content }, options));
      },
    });
    return {
      ...camera,
      async capture() {
        const picture = await camera.capture();
        // An app that was killed meanwhile never gets here, so the picture waits for the next run.
        uncollected = null;
        return picture;
      },
    };
  };
}

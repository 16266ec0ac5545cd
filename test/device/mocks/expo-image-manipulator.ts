import { createCacheFile, readValidFile } from './expo-file-system';
import { createCodedError, createMockState, isIos } from './mock-state';
import { SharedObject } from './shared-object';

// EXIF orientations from this value up exchange the width and the height.
const FIRST_TRANSPOSED_ORIENTATION = 5;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const imageManipulator = createMockState(() => ({
  /** Every context and image, including the released ones. */
  sharedObjects: [],
  failsToWrite: false,
}));

class ImageRef extends SharedObject {
  constructor(size) {
    super();
    this.size = size;
    imageManipulator.sharedObjects.push(this);
  }

  get width() {
    this.assertNotReleased();
    return this.size.width;
  }

  get height() {
    this.assertNotReleased();
    return this.size.height;
  }

  /** Encodes the pixels only. Android ignores a failed write and returns the invalid file. */
  async saveAsync({ format, compress = 1 }) {
    const { width, height } = this;
    const isCorrupt = imageManipulator.failsToWrite;
    if (isCorrupt && isIos) throw createCodedError('ERR_IMAGE_WRITE_FAILED');
    const content = { format, compress, width, height, orientation: 1, isCorrupt };
    return { uri: createCacheFile(content, '.jpg'), width, height };
  }
}

/** Also enlarges, and distorts when given both sides. */
function resizeImage(size, { width, height }) {
  const aspectRatio = size.width / size.height;
  return {
    width: width ?? Math.trunc(height * aspectRatio),
    height: height ?? Math.trunc(width / aspectRatio),
  };
}

class Context extends SharedObject {
  resizeSteps = [];

  constructor(uri) {
    super();
    this.uri = uri;
    imageManipulator.sharedObjects.push(this);
  }

  resize(options) {
    this.assertNotReleased();
    this.resizeSteps.push(options);
    return this;
  }

  async renderAsync() {
    this.assertNotReleased();
    const content = readValidFile(this.uri);
    if (!content) throw createCodedError('ERR_IMAGE_LOADING_FAILED');
    const { width, height, orientation } = content;
    const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION;
    const uprightSize = isTransposed ? { width: height, height: width } : { width, height };
    return new ImageRef(this.resizeSteps.reduce(resizeImage, uprightSize));
  }
}

export const ImageManipulator = { manipulate: (uri) => new Context(uri) };

// Stands in for expo-image-manipulator. An encoded image starts with a header that names its format and size.
const BASE64_LENGTH_PER_PIXEL = { 'file:///plain.heic': 0.1, 'file:///detailed.heic': 0.9 };

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

function encodeImage(uri, { width, height }, format) {
  const length = width * height * BASE64_LENGTH_PER_PIXEL[uri];
  return `${format}/${width}/${height}/`.padEnd(length, 'A');
}

export function readImageHeader(base64: string) {
  const [format, width, height] = base64.split('/');
  return { format, width: Number(width), height: Number(height) };
}

async function renderImage(uri, size) {
  if (!(uri in BASE64_LENGTH_PER_PIXEL)) throw new Error(`Cannot decode ${uri}`);
  return {
    ...size,
    saveAsync: async ({ format }) => ({ ...size, base64: encodeImage(uri, size, format) }),
  };
}

export const ImageManipulator = {
  manipulate: (uri) => ({ resize: (size) => ({ renderAsync: () => renderImage(uri, size) }) }),
};

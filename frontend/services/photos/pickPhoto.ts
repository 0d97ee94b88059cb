import { MAX_IMAGE_PIXELS, newId } from '@planner/plan/model';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { bytesOf, downloadPicture } from '@/services/device/deviceFiles';
import { type Framing, pixelsToKeep, type Size } from './framing';
import { uploadPicture } from '@/services/api/media';
import { AccessRefused, withPermission } from '@/services/device/permissions';
import { isCutOff, isPng } from './pictureBytes';

export type PhotoSource = 'camera' | 'library';

/** A picture on this device. Its size is in pixels, upright. */
export interface Photo extends Size {
  readonly uri: string;
  readonly mimeType: string;
}

const PNG = 'image/png';
const JPEG = 'image/jpeg';
const ACCEPTED_TYPES = /^image\/(jpe?g|png|hei[cf])$/i;
const JPEG_QUALITY = 0.92;

const WRONG_KIND = "This kind of file can't be used. Choose a JPEG, PNG or HEIC picture, or a screenshot of a PDF.";
const NEEDS_CAMERA =
  'Taking a photo needs access to the camera. Allow it in Settings, or choose a picture from your library.';

/** A browser keeps the picture behind a blob URL in memory until the URL is revoked. */
export function releasePicture(uri = ''): void {
  if (uri.startsWith('blob:')) URL.revokeObjectURL(uri);
}

/** A PNG stays one: as a JPEG, its transparent parts would turn black. */
async function rendered(context: ImageManipulatorContext, sourceType: string): Promise<Photo> {
  const [format, mimeType] = sourceType === PNG ? [SaveFormat.PNG, PNG] : [SaveFormat.JPEG, JPEG];
  try {
    const image = await context.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    // On the web, rendering makes a full-size copy of its own, which releasing the image does not free.
    releasePicture((image as { uri?: string }).uri);
    image.release();
    return { uri, width, height, mimeType };
  } catch {
    throw new Error('This picture could not be opened. Choose it again, or take a new photo.');
  } finally {
    context.release();
  }
}

/** Most browsers cannot decode HEIC. The server can, and it says what is wrong with a file that nobody can read. */
async function decodedByServer(uri: string, mimeType: string): Promise<Photo> {
  const copy = await downloadPicture(await uploadPicture(uri, mimeType), `${newId()}.jpg`);
  return rendered(ImageManipulator.manipulate(copy), mimeType).finally(() => releasePicture(copy));
}

function explained(error: Error & { code?: string }): never {
  // Before Android 10 the camera also asks for storage. In a browser, the picker turns away what is not a picture.
  if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new AccessRefused(NEEDS_CAMERA);
  throw error.message.startsWith('Unsupported file type') ? new Error(WRONG_KIND) : error;
}

/** Resolves to nothing if the user cancels. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | undefined> {
  if (source === 'camera') await withPermission(requestCameraPermissionsAsync(), NEEDS_CAMERA);
  // The system's own picker hands over only the chosen picture, so it needs no access to the library at all.
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: 'images' }).catch(explained);
  if (!assets) return undefined;

  let photo: Photo | undefined;
  try {
    return (photo = await usablePhoto(assets[0]));
  } finally {
    if (photo?.uri !== assets[0].uri) releasePicture(assets[0].uri);
  }
}

async function usablePhoto({ uri, width, height, mimeType: namedType = JPEG }: ImagePickerAsset): Promise<Photo> {
  if (!ACCEPTED_TYPES.test(namedType)) throw new Error(WRONG_KIND);
  if (width * height > MAX_IMAGE_PIXELS) {
    const megapixels = Math.ceil((width * height) / 1e6);
    throw new Error(
      `This picture has ${megapixels} megapixels, and the limit is ${MAX_IMAGE_PIXELS / 1e6}. Choose a smaller one.`,
    );
  }
  const bytes = await bytesOf(uri);
  const mimeType = isPng(bytes) ? PNG : namedType;
  const opensHere = width > 0 && height > 0 && !isCutOff(bytes);
  return opensHere ? { uri, width, height, mimeType } : decodedByServer(uri, mimeType);
}

/** Cropped, turned and at most 2,048 px long. A photo that needs none of these is left as it is. */
export async function framedPhoto(photo: Photo, framing: Framing): Promise<Photo> {
  const { kept, size } = pixelsToKeep(photo, framing);
  if (size.width === photo.width && size.height === photo.height && framing.quarterTurns === 0) return photo;
  const context = ImageManipulator.manipulate(photo.uri).crop(kept);
  if (size.width !== kept.width || size.height !== kept.height) context.resize(size);
  if (framing.quarterTurns > 0) context.rotate(90 * framing.quarterTurns);
  return rendered(context, photo.mimeType);
}

import { IMAGE_EDGE } from '@seller-console/domain/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import { t } from 'i18next';
import { formFile, type PhotoSource } from './photo-sources';

const MAY_BE_TRANSPARENT = /^image\/(png|webp|gif)$/;

export async function pickPhotos(source: PhotoSource, limit: number): Promise<Picker.ImagePickerAsset[]> {
  if (source === 'library') {
    const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: limit };
    return (await Picker.launchImageLibraryAsync(several)).assets ?? [];
  }
  if (!(await Picker.requestCameraPermissionsAsync()).granted) throw new Error(t('media.cameraDenied'));
  return (await Picker.launchCameraAsync()).assets ?? [];
}

/**
 * The photo as a JPEG, whatever the camera wrote, and no larger than the server keeps. A cut-out goes as a PNG,
 * since a JPEG would turn its background black.
 */
export async function photoForm(photo: Picker.ImagePickerAsset): Promise<FormData> {
  const format = MAY_BE_TRANSPARENT.test(photo.mimeType ?? '') ? SaveFormat.PNG : SaveFormat.JPEG;
  const editing = ImageManipulator.manipulate(photo.uri);
  const longEdge = photo.width > photo.height ? 'width' : 'height';
  if (photo[longEdge] > IMAGE_EDGE.full) editing.resize({ [longEdge]: IMAGE_EDGE.full });
  const image = await editing.renderAsync().catch(() => {
    throw new Error(t('media.unreadable'));
  });
  const { uri } = await image.saveAsync({ format, compress: 0.9 });
  image.release();
  editing.release();
  const form = new FormData();
  form.append('file', await formFile(uri, `image/${format}`));
  return form;
}

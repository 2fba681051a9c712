import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { FilePicker } from '~/services/FilePicker';

export const filePicker: FilePicker = {
  async pickImages(selectionLimit) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return assets?.map((asset) => asset.uri) ?? [];
  },

  async pickPdf() {
    const { assets } = await getDocumentAsync({
      type: 'application/pdf',
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, fileName: asset.name, bytes: asset.size ?? null } : null;
  },
};

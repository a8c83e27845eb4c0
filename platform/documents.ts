import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { AppError } from '@/domain/errors';
import type { Documents } from '@/lib/dependencies';

export const documents: Documents = {
  async pickFile(maximumBytes) {
    // Any type: Android file providers label a CSV file in several ways.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    try {
      if (file.size > maximumBytes) {
        throw new AppError('fileTooLarge', `File size ${file.size} exceeds maximumBytes.`, {
          megabytes: Math.round(maximumBytes / 2 ** 20),
        });
      }
      return { name: asset.name, base64: await file.base64() };
    } finally {
      file.delete();
    }
  },
  async shareFile({ name, base64 }, mimeType) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf(name, html) {
    const file = new File((await printToFileAsync({ html })).uri);
    const base64 = await file.base64();
    file.delete();
    await documents.shareFile({ name, base64 }, 'application/pdf');
  },
  async shareText(message) {
    await Share.share({ message });
  },
};

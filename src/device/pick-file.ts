import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './file-store';

/** Null if the user cancels. Android mislabels JSON and ZIP, so those take any type. */
export async function pickFile(type: '*/*' | 'video/*'): Promise<PickedFile | null> {
    // The copy matters: the ZIP library cannot read Android's content:// addresses.
    const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true, base64: false });
    const asset = assets?.[0];
    return asset
        ? { name: asset.name, size: asset.size ?? 0, uri: asset.uri, blob: asset.file }
        : null;
}

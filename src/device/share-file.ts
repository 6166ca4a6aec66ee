import { shareAsync } from 'expo-sharing';

import { files } from './files';

const FILE_TYPES: Record<string, { mimeType: string; UTI: string }> = {
    zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
    json: { mimeType: 'application/json', UTI: 'public.json' },
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

/** Opens the share sheet. It also resolves on cancel, so never report the file as saved. */
export async function shareFile(path: string): Promise<void> {
    await shareAsync(await files.uriOf(path), FILE_TYPES[path.split('.').pop() ?? '']);
}

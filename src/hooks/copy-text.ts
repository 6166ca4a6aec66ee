import { setStringAsync } from 'expo-clipboard';

import { t } from '@/locale';
import { showToast } from '@/stores/overlays';

export async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(t(isCopied ? 'ai:copied' : 'ai:copyFailed'));
}

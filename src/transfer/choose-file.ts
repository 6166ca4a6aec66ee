import { pickFile } from '@/device/pick-file';
import { Refusal } from '@/domain/refusal';
import { t } from '@/locale';
import { describeError } from '@/locale/problems';

/** Lets the user pick a file, and explains when access is denied. Null if they cancel. */
export async function chooseFile(type: Parameters<typeof pickFile>[0] = '*/*') {
    try {
        return await pickFile(type);
    } catch (error) {
        throw new Refusal(t('errors.fileAccess', { cause: describeError(error) }));
    }
}

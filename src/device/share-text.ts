import { Share } from 'react-native';

// expo-sharing takes only files.
export const shareText = (message: string): Promise<unknown> => Share.share({ message });

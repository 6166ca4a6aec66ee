import { useWindowDimensions } from 'react-native';

import { MAX_WIDTH } from '@/theme';

/** Columns are worked out from this, since measuring hundreds of fields would render each twice. */
export const useScreenWidth = () => Math.min(useWindowDimensions().width, MAX_WIDTH);

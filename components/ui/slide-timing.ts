import { Easing } from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

/** The `withTiming` options of everything that slides into position. */
export const SLIDE_TIMING = { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) };

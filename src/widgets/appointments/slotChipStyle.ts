import {space} from '../../shared/theme/metrics';

/** Wide enough for any time of day, so that a day's slots line up in columns. */
export const slotChipStyle = {minWidth: 78, paddingHorizontal: space.xs};

import type {ComponentProps} from 'react';

import {Text} from './Text';

/** A line of small grey text, left out when it is empty. */
export const DetailText = (props: ComponentProps<typeof Text>) =>
  !!props.children && <Text variant="small" tone="secondary" {...props} />;

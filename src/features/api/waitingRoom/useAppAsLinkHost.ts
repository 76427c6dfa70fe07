import {useCallback} from 'react';

import {useNow} from '../../clock/useClock';
import {useServices} from '../../redux/hooks';
import type {LinkHost} from './linkHost';

export const useAppAsLinkHost = (): LinkHost => {
  const {device, http} = useServices();
  const read = useCallback(
    async (path: string) => (await http({method: 'GET', path, isPublic: true})).data,
    [http],
  );
  return {device, read, now: useNow()};
};

import {skipToken} from '@reduxjs/toolkit/query';

import {paperApi} from './paperApi';

export const usePicture = (id?: string | null) =>
  paperApi.usePictureQuery(id ? {id} : skipToken).currentData;

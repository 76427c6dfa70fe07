import {layOutPage} from '../../../../contract/rules/paper/layout/layOutPage';
import {nameFile} from '../../../../contract/rules/paper/pageWords';
import type {PdfUse} from '../../../../contract/schemas/paper';
import type {NamedDrawing} from '../../../shared/device/files';
import type {ApiError} from '../../http/apiError';
import type {AppThunk} from '../../redux/storeTypes';
import {paperApi} from './paperApi';
import type {PaperDocument} from './paperDocument';
import {readSaved} from '../../cache/readSaved';
import {selectStationery} from './selectStationery';

export const drawOnDevice =
  (document: PaperDocument, use: PdfUse): AppThunk<Promise<NamedDrawing>> =>
  async (dispatch, getState) => {
    const page = await dispatch(document.readSaved);
    const current = page && selectStationery(getState(), page.doctorId);
    if (!page || !current) {
      throw {status: null, code: 'offline'} satisfies ApiError;
    }
    const {clinic, prescriber} = page.signer ?? current;
    const ids = [clinic.logoId, prescriber.signatureId].flatMap(id => id ?? []);
    const saved = await Promise.all(
      ids.map(id => dispatch(readSaved(paperApi.endpoints.picture, {id}))),
    );
    return {
      name: nameFile(clinic.name, page.content),
      layout: layOutPage(page.content, {...current, clinic, prescriber}, use),
      pictures: Object.fromEntries(saved.flatMap(each => (each ? [[each.id, each.jpeg]] : []))),
    };
  };

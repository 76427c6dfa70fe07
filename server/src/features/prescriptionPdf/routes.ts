import type {Feature} from '../../shared/http/route';

export const prescriptionPdfFeature: Feature = {routes: []};

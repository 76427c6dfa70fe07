import type {ImportKind} from '../../../contract/schemas/imports';

export type ImportsRoutes = {Import: {kind: ImportKind; importId?: string}};

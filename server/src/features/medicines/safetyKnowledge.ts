import {readKnowledge} from './readKnowledge';

// Apart from the catalogue, so that an import's reader starts without reading every product.
export const safetyKnowledge = readKnowledge();

import type {Product} from '../product';
import type {Choose} from './choices';

/** `days` is left out where the text alone is to say how long the course is. */
export type Context = {product: Product; days?: number; choose: Choose};

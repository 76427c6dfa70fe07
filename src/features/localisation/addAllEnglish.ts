import {english} from './en/english';
import {addTexts} from './translator';

// Importing this file adds the texts that the first download leaves out.
addTexts('en', english);

import 'react-native-get-random-values';
import 'fast-text-encoding';
import 'intl-pluralrules';

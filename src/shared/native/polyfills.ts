import 'react-native-get-random-values';
import 'intl-pluralrules';

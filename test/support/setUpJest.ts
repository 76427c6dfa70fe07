import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 30_000});

// The sheet library passes dependency lists for the browser's sake, and each one draws this warning.
const {warn} = console;
console.warn = (message, ...rest) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    warn(message, ...rest);
  }
};

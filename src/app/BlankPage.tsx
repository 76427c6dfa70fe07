import {StyleSheet, View} from 'react-native';

import {colors} from '../shared/theme/colors';
import {Spinner} from '../shared/ui/Spinner';
import {useIsSlow} from '../shared/ui/useIsSlow';

export const BlankPage = () => {
  const isSlow = useIsSlow(true);
  return <View style={styles.page}>{isSlow && <Spinner size="large" />}</View>;
};

const styles = StyleSheet.create({
  page: {flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page},
});

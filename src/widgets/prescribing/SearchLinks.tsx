import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../shared/ui/Button';
import {useTranslation} from '../../shared/ui/useTranslation';

type SearchLinksProps = {onAdd: () => void; onMore?: () => void};

export const SearchLinks = memo(({onAdd, onMore}: SearchLinksProps) => {
  const {t} = useTranslation('prescribing');
  return (
    <View style={styles.links}>
      <Button variant="link" icon={Plus} label={t('medicine.add')} onPress={onAdd} />
      {onMore && <Button variant="link" label={t('search.more')} onPress={onMore} />}
    </View>
  );
});

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});

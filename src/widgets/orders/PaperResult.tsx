import ListPlus from 'lucide-react-native/icons/list-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import {StyleSheet} from 'react-native';

import type {Order} from '../../../contract/schemas/orders';
import {usePatient} from '../../features/api/patients/usePatient';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {NotLoaded} from '../../shared/ui/lists/NotLoaded';
import {Notice} from '../../shared/ui/Notice';
import {Gutter} from '../../shared/ui/screen/Gutter';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet} from '../forms/useReopen';
import {OrderValuesCard} from '../labValues/OrderValuesCard';
import {PaperValuesSheet} from '../labValues/PaperValuesSheet';
import {AttachReportSheet} from '../reports/AttachReportSheet';
import {WaitingUploads} from '../reports/WaitingUploads';

/** No centre answers an order for any lab, so the clinic adds the paper that the patient brings. */
export const PaperResult = ({order}: {order: Order}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'order'});
  const source = usePatient(order.patientId);
  const patient = source.data;
  const [isAttaching, setIsAttaching] = useKeptSheet(['orderReport', order.id]);
  const [isTyping, setIsTyping] = useKeptSheet(['orderValues', order.id]);
  if (!patient) {
    return <NotLoaded source={source} />;
  }

  return (
    <>
      <WaitingUploads isShown={report => report.answeredOrderId === order.id} />
      <OrderValuesCard order={order} />
      <Gutter style={styles.actions}>
        {order.status === 'ordered' && <Notice text={t('anyLabHelp')} />}
        <Button
          variant="tint"
          icon={Paperclip}
          label={t('attachPaper')}
          onPress={() => setIsAttaching(true)}
        />
        <Button
          variant="tint"
          icon={ListPlus}
          label={t('typeValues')}
          onPress={() => setIsTyping(true)}
        />
      </Gutter>
      {isAttaching && (
        <AttachReportSheet patient={patient} order={order} onClose={() => setIsAttaching(false)} />
      )}
      {isTyping && (
        <PaperValuesSheet patient={patient} order={order} onClose={() => setIsTyping(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({actions: {gap: space.sm}});

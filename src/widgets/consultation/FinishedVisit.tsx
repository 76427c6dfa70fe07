import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import type {ListedVisit} from '../../../contract/schemas/visits';
import type {ShownPrescription} from '../../features/api/prescriptions/prescriptionsApi';
import {finishVisit} from '../../features/api/visits/visitWrites';
import {useAppNavigation} from '../../features/navigation/useAppNavigation';
import {useAppSelector, useIsOffline} from '../../features/redux/hooks';
import {space} from '../../shared/theme/metrics';
import {AfterPaint} from '../../shared/ui/AfterPaint';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {IconDisc} from '../../shared/ui/IconDisc';
import {KeyboardScrollView} from '../../shared/ui/screen/KeyboardScrollView';
import {Text} from '../../shared/ui/Text';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useNextPatient} from '../queue/useNextPatient';
import {VisitCard} from '../visits/VisitCard';
import {FinalisedInVisit} from './FinalisedInVisit';
import {SheetButtons} from './SheetButtons';

type FinishedVisitProps = {visit: ListedVisit; history: readonly ShownPrescription[]};

/** Offers the next patient, who is never opened automatically. */
export const FinishedVisit = ({visit, history}: FinishedVisitProps) => {
  const {t} = useTranslation(['prescribing', 'common']);
  const navigation = useAppNavigation();
  const {next, open} = useNextPatient();
  const isOffline = useIsOffline();
  const isQueued = useAppSelector(finishVisit.selectPending).some(
    ({input, status}) => input.visitId === visit.id && status === 'waiting',
  );

  return (
    <KeyboardScrollView>
      <Card style={styles.card}>
        <View style={styles.head}>
          <IconDisc icon={Check} tone="success" />
          <Text role="heading" aria-level={2} variant="title" isCentred>
            {t('finished.title')}
          </Text>
          {isOffline && isQueued && (
            <Text tone="warning" isCentred>
              {t('common:states.willSend')}
            </Text>
          )}
          {!next && (
            <Text tone="secondary" isCentred>
              {t('finished.nobody')}
            </Text>
          )}
        </View>
        {next && (
          <Button
            label={t(next.token ? 'finished.nextToken' : 'finished.next', {
              token: next.token,
              name: next.patient.name,
            })}
            shortcut="nextPatient"
            onPress={open}
          />
        )}
        <Button
          variant={next ? 'grey' : 'gradient'}
          label={t('finished.toQueue')}
          onPress={() => navigation.navigate('Queue')}
        />
        <SheetButtons
          visitId={visit.id}
          patientId={visit.patientId}
          patientName={visit.patientName}
        />
      </Card>
      <AfterPaint>
        <FinalisedInVisit visitId={visit.id} history={history} />
        <VisitCard visit={visit} />
      </AfterPaint>
    </KeyboardScrollView>
  );
};

const styles = StyleSheet.create({
  card: {gap: space.gutter, padding: space.lg},
  head: {alignItems: 'center', gap: space.sm, paddingBottom: space.sm},
});

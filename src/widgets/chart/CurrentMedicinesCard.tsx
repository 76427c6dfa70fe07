import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import {memo, useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {warningsAbout} from '../../../contract/rules/prescribing/supply';
import type {Patient} from '../../../contract/schemas/patients';
import type {DraftCheck} from '../../features/api/chart/useDraftCheck';
import type {PatientPast, TakenNow} from '../../features/api/chart/usePatientPast';
import {useSafetyWording} from '../../features/api/medicines/useSafetyWording';
import {selectDraftOf} from '../../features/api/prescriptions/selectDrafts';
import {useAppSelector} from '../../features/redux/hooks';
import {useMember} from '../../features/session/useSession';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {DetailText} from '../../shared/ui/DetailText';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {IconButton} from '../../shared/ui/IconButton';
import {ListRow} from '../../shared/ui/rows/ListRow';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useKeptSheet, useReopen} from '../forms/useReopen';
import {OverdueTests} from '../orders/OverdueTests';
import {CurrentMedicineSheet} from './CurrentMedicineSheet';
import {FromElsewhereSheet} from './FromElsewhereSheet';
import {StoppedMedicines} from './StoppedMedicines';
import {type Continuing, hasDirections} from './useContinueMedicines';
import {useCourseText} from './useCourseText';
import {useCurrentFindings} from './useCurrentFindings';

type CurrentMedicinesCardProps = {
  patient: Patient;
  past: PatientPast;
  check: DraftCheck;
  /** Only in a visit. Outside one, a medicine can still be stopped or added. */
  continuing?: Continuing;
};

const MedicineList = memo(
  ({
    patient,
    past,
    check,
    continuing,
    draftedIds,
  }: CurrentMedicinesCardProps & {draftedIds: string}) => {
    const {t} = useTranslation('chart', {keyPrefix: 'medicines'});
    const {finding} = useSafetyWording();
    const describe = useCourseText();
    const isDoctor = useMember()?.role === 'doctor';
    const {current, chart} = past;
    const {warnings, notes} = useCurrentFindings(check, past);
    const [openId, setOpenId] = useState<string>();
    const [isAdding, setIsAdding] = useKeptSheet(['fromElsewhere', patient.id]);
    useReopen<string>(['stop', patient.id], setOpenId);
    const opened = current.find(({medicineId}) => medicineId === openId);
    // The draft shows the overdue tests of its own items.
    const undrafted = notes.filter(({medicineId}) => !draftedIds.includes(medicineId));
    const {stops} = chart.medicineHistory;

    const renderRow = (medicine: TakenNow, index: number) => {
      const {medicineId, name} = medicine;
      const {directions, length, supply} = describe(medicine);
      const isDrafted = draftedIds.includes(medicineId);
      return (
        <ListRow
          key={`${medicineId} ${index}`}
          title={name}
          onPress={isDoctor ? () => setOpenId(medicineId) : undefined}
          actions={
            continuing &&
            hasDirections(medicine) && (
              <IconButton
                variant={isDrafted ? 'plain' : 'tint'}
                icon={isDrafted ? Check : Repeat}
                label={t(isDrafted ? 'drafted' : 'continueOne', {name})}
                isDisabled={isDrafted}
                onPress={() => continuing.continueAll([medicine])}
              />
            )
          }>
          <DetailText variant="directions" tone="ink">
            {directions}
          </DetailText>
          <DetailText tone={supply ? 'warning' : 'secondary'}>{supply || length}</DetailText>
          <DetailText tone="danger">
            {warningsAbout(warnings, [medicineId]).map(finding).join('\n')}
          </DetailText>
        </ListRow>
      );
    };

    const links = (isDoctor || stops.length > 0) && (
      <View style={styles.links}>
        {isDoctor && (
          <Button
            variant="link"
            icon={Plus}
            label={t('addFromElsewhere')}
            onPress={() => setIsAdding(true)}
          />
        )}
        {stops.length > 0 && <StoppedMedicines stops={stops} patientName={patient.name} />}
      </View>
    );

    return (
      <>
        {current.length === 0 ? (
          links
        ) : (
          <GroupedCard role="group" aria-label={t('title')} caption={t('title')}>
            <Card variant="rows" style={styles.rows}>
              {current.map(renderRow)}
            </Card>
            <OverdueTests notes={undrafted} target={continuing?.subject} />
            {links}
          </GroupedCard>
        )}
        {opened && (
          <CurrentMedicineSheet
            patient={patient}
            medicine={opened}
            warnings={warningsAbout(warnings, [opened.medicineId])}
            continuing={continuing}
            onClose={() => setOpenId(undefined)}
          />
        )}
        {isAdding && <FromElsewhereSheet patient={patient} onClose={() => setIsAdding(false)} />}
      </>
    );
  },
);

/** It follows a moment later, so that it never delays adding a medicine or sending. */
export const CurrentMedicinesCard = memo((latest: CurrentMedicinesCardProps) => {
  const props = useDeferredValue(latest);
  const {past, continuing} = props;
  const items = useDeferredValue(
    useAppSelector(
      state => continuing && selectDraftOf(state, continuing.subject.visitId)?.draft.items,
    ),
  );
  // As text, so that adding any other medicine does not draw the list again.
  const draftedIds = useMemo(
    () =>
      past.current
        .filter(medicine => continuing?.findDrafted(medicine, items))
        .map(({medicineId}) => medicineId)
        .join(),
    [past, continuing, items],
  );
  return <MedicineList {...props} draftedIds={draftedIds} />;
});

const styles = StyleSheet.create({
  rows: {paddingLeft: space.sm, paddingRight: space.xs},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: space.xs,
  },
});

import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';

import type {LabValue} from '../../../contract/schemas/labValues';
import type {Patient} from '../../../contract/schemas/patients';
import {useLabValueCorrections} from '../../features/api/labValues/useLabValues';
import {useFormats} from '../../features/localisation/useFormats';
import {useMember} from '../../features/session/useSession';
import {useToaster} from '../../features/toasts/useToaster';
import {DetailText} from '../../shared/ui/DetailText';
import {IconButton} from '../../shared/ui/IconButton';
import {useTranslation} from '../../shared/ui/useTranslation';
import {CorrectionLines, InErrorLine} from '../vitals/CorrectionLines';
import {CorrectValueSheet} from './CorrectValueSheet';
import {LabValueRow} from './LabValueRow';
import {useLabText} from './useLabText';
import {useMarkInError} from './useMarkInError';

const Corrections = ({id}: {id: string}) => {
  const {date} = useFormats();
  return (
    <CorrectionLines
      source={useLabValueCorrections(id)}
      toLine={({test, value, unit, range, takenOn}) =>
        [test, value, unit, range && `(${range})`, '·', date(takenOn)].filter(Boolean).join(' ')
      }
    />
  );
};

/** What the clinic typed can be corrected. What a lab sent can only be struck out, by a doctor. */
const ChangeButton = ({value, patient}: {value: LabValue; patient: Patient}) => {
  const {t} = useTranslation('labs', {keyPrefix: 'correct'});
  const toaster = useToaster();
  const markInError = useMarkInError();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const named = {value: useLabText().lineOf(value)};

  return value.centreId ? (
    <IconButton
      icon={Ban}
      label={t('remove', named)}
      onPress={() => markInError(value, patient.name).catch(toaster.problem)}
    />
  ) : (
    <>
      <IconButton icon={Pencil} label={t('open', named)} onPress={() => setIsCorrecting(true)} />
      {isCorrecting && (
        <CorrectValueSheet patient={patient} value={value} onClose={() => setIsCorrecting(false)} />
      )}
    </>
  );
};

/** One value in a test's history. Without `patient` it is read-only. */
export const DatedValueRow = ({value, patient}: {value: LabValue; patient?: Patient}) => {
  const {t} = useTranslation('labs');
  const {date} = useFormats();
  const isDoctor = useMember()?.role === 'doctor';
  const mayChange = !value.enteredInErrorAt && (isDoctor || !value.centreId);

  return (
    <LabValueRow
      value={value}
      title={date(value.takenOn)}
      actions={patient && mayChange && <ChangeButton value={value} patient={patient} />}>
      <DetailText>{t(value.centreId ? 'source.lab' : 'source.paper')}</DetailText>
      <InErrorLine {...value} />
      {patient && !!value.correctedAt && <Corrections id={value.id} />}
    </LabValueRow>
  );
};

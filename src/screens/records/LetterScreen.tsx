import FileX from 'lucide-react-native/icons/file-x';
import {useState} from 'react';

import {toLetterPage} from '../../../contract/rules/letters/toLetterPage';
import type {Letter} from '../../../contract/schemas/letters';
import {useLetter} from '../../features/api/letters/useLetters';
import type {PaperDocument} from '../../features/api/paper/paperDocument';
import {toRequest} from '../../features/http/request';
import type {RouteProps} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {EmptyState} from '../../shared/ui/EmptyState';
import {NotLoadedScreen} from '../../shared/ui/screen/NotLoadedScreen';
import {Screen} from '../../shared/ui/screen/Screen';
import {useTranslation} from '../../shared/ui/useTranslation';
import {PaperViewer} from '../../widgets/documents/PaperViewer';
import {RewriteLetterButton} from '../../widgets/letters/RewriteLetterButton';
import {WithdrawLetterButton} from '../../widgets/letters/WithdrawLetterButton';

const LetterPage = ({letter}: {letter: Letter}) => {
  const {t} = useTranslation('letters');
  const member = useMember();
  const {id, doctorId, withdrawal} = letter;
  const title = t(`kinds.${letter.kind}`);
  const [document] = useState<PaperDocument>(() => ({
    request: toRequest('GET /letters/:id/pdf', {id}),
    patientId: letter.patientId,
    readSaved: () => ({content: toLetterPage(letter), doctorId}),
  }));

  if (withdrawal && member?.role === 'patient') {
    return (
      <Screen title={title}>
        <EmptyState icon={FileX} text={t('withdrawnForPatient')} />
      </Screen>
    );
  }
  const actions = withdrawal
    ? member?.id === doctorId && <RewriteLetterButton letter={letter} />
    : member?.role === 'doctor' && <WithdrawLetterButton letter={letter} />;
  return <PaperViewer document={document} title={title} actions={actions} />;
};

export const LetterScreen = ({route}: RouteProps<'Letter'>) => {
  const {t} = useTranslation('letters');
  const source = useLetter(route.params.letterId);
  const letter = source.data;

  // A letter never changes, so it is drawn again only when it is withdrawn.
  return letter ? (
    <LetterPage key={`${letter.id} ${!letter.withdrawal}`} letter={letter} />
  ) : (
    <NotLoadedScreen title={t('letter')} source={source} />
  );
};

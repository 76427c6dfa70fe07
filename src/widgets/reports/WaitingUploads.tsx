import {type NewReport, uploadReport} from '../../features/api/reports/reportWrites';
import {useAppSelector} from '../../features/redux/hooks';
import {GroupedCard} from '../../shared/ui/GroupedCard';
import {useTranslation} from '../../shared/ui/useTranslation';
import {UploadRow} from './UploadRow';

export const WaitingUploads = ({isShown}: {isShown: (report: NewReport) => boolean}) => {
  const {t} = useTranslation('centres');
  const waiting = useAppSelector(uploadReport.selectPending).filter(
    ({input, reply}) => !reply && isShown(input),
  );
  return (
    waiting.length > 0 && (
      <GroupedCard variant="rows" caption={t('file.waiting')}>
        {waiting.map(({key, input}) => (
          <UploadRow key={key} reportId={input.id} name={input.fileName} size={input.fileSize} />
        ))}
      </GroupedCard>
    )
  );
};

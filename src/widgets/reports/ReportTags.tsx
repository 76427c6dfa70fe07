import {isOnTeam} from '../../../contract/rules/isOnTeam';
import type {Report} from '../../../contract/schemas/reports';
import {isNewReport, useIsWithdrawalUnsent} from '../../features/api/reports/useReports';
import {useMember} from '../../features/session/useSession';
import {StatusTag} from '../../shared/ui/StatusTag';
import {TagRow} from '../../shared/ui/TagRow';
import {useTranslation} from '../../shared/ui/useTranslation';

export const ReportTags = ({report}: {report: Report}) => {
  const {t} = useTranslation('centres', {keyPrefix: 'report'});
  const role = useMember()?.role;
  const isWithdrawing = useIsWithdrawalUnsent(report);
  if (report.withdrawnAt || isWithdrawing) {
    return <StatusTag tone="warning" label={t(report.withdrawnAt ? 'withdrawn' : 'withdrawing')} />;
  }
  return (
    <TagRow>
      {report.isUrgent && <StatusTag tone="danger" label={t('urgent')} />}
      {isOnTeam(role) && isNewReport(report) && <StatusTag tone="accent" label={t('new')} />}
      {report.isEncrypted && isNewReport(report) && (
        <StatusTag tone="warning" label={t('encrypted')} />
      )}
      {role === 'centre' && (
        <StatusTag
          tone={report.seenByDoctor ? 'success' : 'neutral'}
          label={t(report.seenByDoctor ? 'seen' : 'unseen')}
        />
      )}
    </TagRow>
  );
};

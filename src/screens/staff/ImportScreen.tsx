import {useImportDraft} from '../../features/api/imports/useImportDraft';
import type {RouteProps} from '../../features/navigation/routes';
import {ChooseFileStep} from '../../widgets/imports/ChooseFileStep';
import {PreviewStep} from '../../widgets/imports/PreviewStep';
import {ResultStep} from '../../widgets/imports/ResultStep';

export const ImportScreen = ({route: {params}, navigation}: RouteProps<'Import'>) => {
  const kind = params.kind === 'medicines' ? 'medicines' : 'patients';
  const draft = useImportDraft(kind);

  // The ID is kept in the address, so that a reload still shows the progress.
  const show = (importId?: string) => navigation.setParams({importId});

  if (params.importId) {
    return (
      <ResultStep
        kind={kind}
        importId={params.importId}
        onAnother={() => {
          void draft.setFile();
          show();
        }}
        onRetry={() => {
          void draft.choose({});
          show();
        }}
        onDone={navigation.goBack}
      />
    );
  }
  return draft.file ? (
    <PreviewStep
      kind={kind}
      file={draft.file}
      draft={draft}
      onStart={async () => show((await draft.start())?.id)}
    />
  ) : (
    <ChooseFileStep kind={kind} onPick={draft.setFile} />
  );
};

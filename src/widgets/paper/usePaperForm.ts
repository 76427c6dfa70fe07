import {useWatch} from 'react-hook-form';
import * as z from 'zod';

import type {Stationery} from '../../../contract/rules/paper/pageContent';
import {
  type Margins,
  marginsSchema,
  MAX_MARGINS,
  paperFields,
} from '../../../contract/schemas/paper';
import {useChangeProfile} from '../../features/api/accounts/useProfile';
import {useTranslation} from '../../shared/ui/useTranslation';
import {useAppForm} from '../forms/useAppForm';

const USUAL_MARGINS: Margins = {topMm: 40, bottomMm: 20, leftMm: 0};

const paperForm = marginsSchema.extend({
  paper: paperFields.paper,
  hasLetterhead: z.boolean(),
});

export type PaperForm = ReturnType<typeof usePaperForm>['form'];

/** The nearest margin that is allowed, for a field that is half typed. */
export const limitMargin = (side: keyof Margins, mm?: number | null) =>
  Math.min(Math.max(Math.round(mm || 0), 0), MAX_MARGINS[side]);

/** The form, and the paper as it would be if the form were saved now. */
export const usePaperForm = (saved: Stationery, onSuccess: () => void) => {
  const {t} = useTranslation('paper');
  const changeProfile = useChangeProfile();
  const defaultValues = {
    ...(saved.letterhead ?? USUAL_MARGINS),
    paper: saved.paper,
    hasLetterhead: saved.letterhead !== null,
  };
  const form = useAppForm({
    schema: paperForm,
    defaultValues,
    keep: {id: ['paper'], title: t('title')},
    onSubmit: ({hasLetterhead, topMm, bottomMm, leftMm, paper}) =>
      changeProfile({paper, letterhead: hasLetterhead ? {topMm, bottomMm, leftMm} : null}),
    onSuccess,
  });
  const typed = {...defaultValues, ...useWatch({control: form.control})};
  const margins = {
    topMm: limitMargin('topMm', typed.topMm),
    bottomMm: limitMargin('bottomMm', typed.bottomMm),
    leftMm: limitMargin('leftMm', typed.leftMm),
  };
  const stationery: Stationery = {
    ...saved,
    paper: typed.paper,
    letterhead: typed.hasLetterhead ? margins : null,
  };
  return {form, stationery};
};

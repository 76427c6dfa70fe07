import type {PageContent} from '../../../contract/rules/paper/pageContent';

const TIMES = {morning: 'Morning', noon: 'Noon', night: 'Night'} as const;
const ONE = {amount: '1', unit: ''};

const toMedicine = (name: string) => ({
  name,
  details: ['Total 10 tablets'],
  typedFields: [],
  directions: ['1 tablet in the morning and at night for 5 days'],
  alerts: [],
  grid: {
    columns: (['morning', 'noon', 'night'] as const).map(time => ({time, label: TIMES[time]})),
    rows: [{days: '', cells: [ONE, null, ONE]}],
  },
});

/** What the preview and the test page show. It names no real medicine, since it is signed. */
export const samplePage = (date: string): PageContent => ({
  title: 'Test page',
  date,
  patient: {name: "Patient's name", code: 'P-000000', details: ['40 years', 'Female']},
  blocks: [
    {
      kind: 'facts',
      facts: [
        {label: 'BP', value: '120/80 mmHg'},
        {label: 'Weight', value: '60 kg'},
      ],
    },
    {kind: 'section', label: 'Diagnosis', lines: ['Your diagnosis'], isBold: true},
    {
      kind: 'medicines',
      heading: 'Rx',
      medicines: ['First medicine', 'Second medicine'].map(toMedicine),
    },
    {kind: 'section', label: 'Advice', lines: ['Your advice']},
  ],
  isSigned: true,
  watermark: 'SAMPLE',
});

export type Referral = {
  centre: 'lab' | 'xray' | 'sonography' | 'ct';
  /** Left in turn as ordered, received, cancelled and ordered. */
  waiting: string[];
  note: string;
  results: {
    title: string;
    summary: string;
    rows: string[][];
    isSeen?: boolean;
  }[];
};

export const REFERRALS: Referral[] = [
  {
    centre: 'lab',
    waiting: [
      'Lipid profile',
      'Thyroid profile (T3, T4, TSH)',
      'Vitamin B12',
      'Fasting blood sugar',
    ],
    note: 'Fasting sample, please.',
    results: [
      {
        title: 'Complete blood count',
        summary: 'Mild microcytic anaemia. White cells and platelets are normal.',
        rows: [
          ['Haemoglobin', '10.6 g/dL (low)', '12.0 - 15.0'],
          ['MCV', '74 fL (low)', '83 - 101'],
          ['White cell count', '7,400 /µL', '4,000 - 10,000'],
          ['Platelets', '312,000 /µL', '150,000 - 410,000'],
        ],
      },
      {
        title: 'Serum electrolytes',
        summary: 'Potassium 6.2 mmol/L, confirmed on a second sample.',
        rows: [
          ['Sodium', '136 mmol/L', '135 - 145'],
          ['Potassium', '6.2 mmol/L (high)', '3.5 - 5.1'],
          ['Chloride', '103 mmol/L', '98 - 107'],
        ],
      },
      {
        title: 'HbA1c',
        summary: 'HbA1c 7.4%.',
        isSeen: true,
        rows: [['HbA1c', '7.4 % (high)', 'Below 5.7']],
      },
    ],
  },
  {
    centre: 'xray',
    waiting: ['X-ray knee AP and lateral', 'X-ray lumbar spine AP and lateral', 'X-ray shoulder'],
    note: 'Pain for three weeks, no injury.',
    results: [
      {
        title: 'X-ray chest PA',
        summary: 'No active lung disease.',
        rows: [
          ['Lungs', 'Clear on both sides'],
          ['Heart', 'Normal in size'],
          ['Costophrenic angles', 'Sharp'],
        ],
      },
    ],
  },
  {
    centre: 'sonography',
    waiting: ['USG kidneys and bladder', 'USG abdomen and pelvis', 'USG abdomen'],
    note: 'Colicky pain on the right side.',
    results: [
      {
        title: 'USG abdomen',
        summary: 'Grade 1 fatty liver. No gallstones.',
        isSeen: true,
        rows: [
          ['Liver', '14.8 cm, mildly echogenic'],
          ['Gall bladder', 'Normal wall, no stones'],
          ['Kidneys', 'Normal in size and texture'],
        ],
      },
    ],
  },
  {
    centre: 'ct',
    waiting: ['HRCT chest', 'CT brain, plain', 'CT kidneys and bladder'],
    note: '',
    results: [
      {
        title: 'CT paranasal sinuses',
        summary: 'Left maxillary sinusitis.',
        isSeen: true,
        rows: [
          ['Maxillary sinuses', 'Mucosal thickening on the left'],
          ['Other sinuses', 'Clear'],
          ['Nasal septum', 'Central'],
        ],
      },
    ],
  },
];

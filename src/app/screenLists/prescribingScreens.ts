import Settings from 'lucide-react-native/icons/settings';

import {ROLES} from '../../../contract/schemas/team';
import type {ScreenEntry} from '../screenEntry';

export const prescribingScreens: ScreenEntry[] = [
  {
    name: 'Consultation',
    load: () => import('../../screens/doctor/ConsultationScreen').then(m => m.ConsultationScreen),
    path: 'patients/:patientId/visits/:visitId',
    titleKey: 'prescribing:consultation.title',
    audience: ['doctor'],
  },
  {
    name: 'Prescription',
    load: () => import('../../screens/records/PrescriptionScreen').then(m => m.PrescriptionScreen),
    path: 'prescriptions/:prescriptionId',
    titleKey: 'records:prescription.title',
    audience: ['doctor', 'staff', 'patient'],
  },
  {
    name: 'PrescriptionPdf',
    load: () =>
      import('../../screens/records/PrescriptionPdfScreen').then(m => m.PrescriptionPdfScreen),
    path: 'prescriptions/:prescriptionId/pdf',
    titleKey: 'wait:pdf.title',
    audience: ROLES,
  },
  {
    name: 'VisitSheet',
    load: () => import('../../screens/records/VisitSheetScreen').then(m => m.VisitSheetScreen),
    path: 'patients/:patientId/visits/:visitId/sheet',
    titleKey: 'paper:sheet.title',
    audience: ['doctor', 'staff', 'patient'],
  },
  {
    name: 'Paper',
    load: () => import('../../screens/doctor/PaperScreen').then(m => m.PaperScreen),
    path: 'paper',
    titleKey: 'paper:title',
    audience: ['doctor'],
  },
  {
    name: 'Letter',
    load: () => import('../../screens/records/LetterScreen').then(m => m.LetterScreen),
    path: 'letters/:letterId',
    titleKey: 'letters:letter',
    audience: ['doctor', 'staff', 'patient'],
  },
  {
    name: 'Settings',
    load: () => import('../../screens/doctor/SettingsScreen').then(m => m.SettingsScreen),
    path: 'settings',
    titleKey: 'common:tabs.settings',
    audience: ['doctor'],
    tab: {icon: Settings},
  },
  {
    name: 'Groups',
    load: () => import('../../screens/doctor/GroupsScreen').then(m => m.GroupsScreen),
    path: 'groups',
    titleKey: 'prescribing:groups.title',
    audience: ['doctor', 'admin'],
  },
  {
    name: 'GroupEditor',
    load: () => import('../../screens/doctor/GroupEditorScreen').then(m => m.GroupEditorScreen),
    path: 'groups/edit',
    titleKey: 'prescribing:groups.group',
    audience: ['doctor', 'admin'],
  },
  {
    name: 'ClinicMedicines',
    load: () =>
      import('../../screens/doctor/ClinicMedicinesScreen').then(m => m.ClinicMedicinesScreen),
    path: 'medicines',
    titleKey: 'prescribing:medicine.title',
    audience: ['doctor', 'admin'],
  },
];

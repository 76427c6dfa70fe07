import {safetyKnowledge, starterMedicines} from '../../../server/src/features/medicines/catalogue';

process.stdout.write(JSON.stringify({knowledge: safetyKnowledge, medicines: starterMedicines}));

import {safetyKnowledge, starterProducts} from '../../../server/src/features/medicines/catalogue';

process.stdout.write(JSON.stringify({knowledge: safetyKnowledge, medicines: starterProducts}));

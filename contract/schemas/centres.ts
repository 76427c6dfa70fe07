export const CENTRE_TYPES = ['lab', 'xray', 'sonography', 'ct', 'pharmacy'] as const;

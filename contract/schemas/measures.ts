export const NO_MEASURES = {
  weightKg: null,
  heightCm: null,
  systolic: null,
  diastolic: null,
  pulse: null,
  temperature: null,
  spo2: null,
  sugar: null,
};

export const MEASURES = Object.keys(NO_MEASURES) as (keyof typeof NO_MEASURES)[];

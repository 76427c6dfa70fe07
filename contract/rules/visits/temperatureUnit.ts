/** The scale that a body temperature was read in, or null if it fits neither. */
export const temperatureUnit = (degrees: number) => {
  if (degrees >= 30 && degrees <= 45) {
    return '°C';
  }
  return degrees >= 86 && degrees <= 113 ? '°F' : null;
};

import type {Patient} from '../../schemas/patients';

/** An estimated birth date may well fall after an infant's death, so it is not compared. */
export const findDeathProblem = (
  {dob, dobIsEstimate, diedOn}: Pick<Patient, 'dob' | 'dobIsEstimate' | 'diedOn'>,
  today: string,
) => {
  if (diedOn && diedOn > today) {
    return 'death_in_future';
  }
  return diedOn && diedOn < dob && !dobIsEstimate ? 'death_before_birth' : undefined;
};

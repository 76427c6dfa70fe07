import {createRandom} from '../../../bench/shared/random';
import {isLate, placeAmong} from '../../../contract/rules/hours/placement';
import {expectedWindow} from '../../../contract/rules/queue/expectedWindow';
import {learnPace, PACE_TOKEN_COUNT} from '../../../contract/rules/queue/learnPace';
import {positionBehind} from '../../../contract/rules/queue/positions';

const WORKING_DAYS = 26;
const SITTING_MIN = 240;
const avgConsultMin = 10;

const USUAL_DOCTOR = {
  meanMin: 10,
  /** The standard deviation of the logarithm of a consultation's length, and of a day's pace. */
  spread: 0.5,
  daySpread: 0.1,
  longShare: 0,
  changeoverMin: 0.5,
  lateStartMin: 5,
  /** Announced only as it begins. */
  breakMin: 0,
  /** The work that arrives, as a share of the sitting. */
  load: 1,
  bookedShare: 0,
  noShowShare: 0.08,
  lateShare: 0.08,
};

const createDraws = seed => {
  const random = createRandom(seed * 7919);
  const normal = () =>
    Math.sqrt(-2 * Math.log(random.fraction())) * Math.cos(2 * Math.PI * random.fraction());
  return {...random, normal, skewed: spread => Math.exp(spread * normal() - spread ** 2 / 2)};
};

/** Times are minutes from the start of the sitting. Walk-ins crowd its beginning. */
const drawPatients = (doctor, draw) => {
  const dayPace = draw.skewed(doctor.daySpread);
  const turnMin = doctor.meanMin * (1 + 2 * doctor.longShare) + doctor.changeoverMin;
  const count = Math.round((doctor.load * SITTING_MIN) / turnMin);
  return Array.from({length: count}, (_, index) => {
    const lengthMin =
      doctor.meanMin *
      dayPace *
      draw.skewed(doctor.spread) *
      (draw.chance(doctor.longShare) ? 3 : 1);
    const isNoShow = draw.chance(doctor.noShowShare);
    const lateMin = draw.chance(doctor.lateShare) ? 10 + draw.below(30) : 0;
    if (!draw.chance(doctor.bookedShare)) {
      return {
        lengthMin,
        isNoShow,
        lateMin,
        comesAt: 0.9 * SITTING_MIN * draw.fraction() ** 1.3 - 20,
      };
    }
    const slot = Math.round((index * SITTING_MIN) / count);
    return {lengthMin, slot, comesAt: isNoShow ? Infinity : slot - 6 + 6 * draw.normal() + lateMin};
  });
};

/** Plays one sitting. Adds its tokens to `history`, and gives each window with the call that followed. */
const playSitting = (doctor, draw, day, history) => {
  const instant = minute => new Date(Date.UTC(2027, 2, day, 9) + minute * 60_000).toISOString();
  const date = instant(0).slice(0, 10);
  const coming = drawPatients(doctor, draw).map(patient => ({
    ...patient,
    bookedFor: 'slot' in patient ? instant(patient.slot) : null,
    windows: [],
  }));
  const waiting = [];
  const outcomes = [];
  let frontCount = 0;
  let current = null;
  let availableAt = instant(0);
  let freeAt = doctor.lateStartMin * draw.fraction();
  let breakAt = doctor.breakMin && draw.chance(0.4) ? SITTING_MIN * draw.fraction() : Infinity;

  const timingAt = minute => ({avgConsultMin, availableAt, now: new Date(instant(minute))});

  const look = (patient, minute, isAtCheckIn) => {
    const bookedTimes = coming
      .flatMap(({bookedFor}) => bookedFor ?? [])
      .filter(time => !isLate(time, instant(minute)));
    const peopleAhead = waiting.indexOf(patient);
    const window = expectedWindow({
      ...timingAt(minute),
      peopleAhead,
      calledAt: current?.calledAt ?? null,
      bookedFor: patient.bookedFor,
      bookedTimes: bookedTimes.sort(),
      pace: learnPace(history.slice(-PACE_TOKEN_COUNT), avgConsultMin),
    });
    patient.windows.push({...window, day, peopleAhead, isAtCheckIn, isBooked: !!patient.bookedFor});
  };

  const checkIn = (patient, minute) => {
    patient.joinedAt = instant(minute);
    if (patient.bookedFor && isLate(patient.bookedFor, patient.joinedAt)) {
      patient.bookedFor = null;
    }
    const {estimatedWaitMin} = positionBehind(0, current?.calledAt, timingAt(minute));
    const pace = {avgConsultMin, freeAt: new Date(instant(minute + estimatedWaitMin))};
    waiting.splice(placeAmong(waiting, patient, pace), 0, patient);
    look(patient, minute, true);
    coming.push({
      comesAt: minute + 30 * draw.fraction(),
      act: at => waiting.includes(patient) && look(patient, at, false),
    });
  };

  const close = ({orderKey, joinedAt, calledAt = null}) =>
    history.push({date, orderKey, arrivedAt: joinedAt, calledAt, closedAt: instant(freeAt)});

  const finish = () => {
    close(current);
    current = null;
    if (freeAt >= breakAt) {
      breakAt = Infinity;
      freeAt += doctor.breakMin;
      availableAt = instant(freeAt);
    }
    freeAt += doctor.changeoverMin * draw.skewed(0.6);
  };

  const callNext = () => {
    const patient = waiting.shift();
    patient.orderKey ??= day * 1000 + frontCount++;
    if (patient.isNoShow) {
      close(patient);
    } else if (patient.lateMin) {
      // They miss their call, and the desk restores them to the front when they come.
      coming.push({comesAt: freeAt + patient.lateMin, act: () => waiting.unshift(patient)});
      Object.assign(patient, {lateMin: 0, windows: []});
    } else {
      current = {...patient, calledAt: instant(freeAt)};
      outcomes.push(...patient.windows.map(window => ({...window, calledAt: current.calledAt})));
      freeAt += patient.lengthMin;
    }
  };

  for (;;) {
    const comesAt = Math.min(...coming.map(each => each.comesAt));
    if ((current || waiting.length > 0) && freeAt <= comesAt) {
      (current ? finish : callNext)();
    } else if (comesAt === Infinity) {
      return outcomes;
    } else {
      const [next] = coming.splice(
        coming.findIndex(each => each.comesAt === comesAt),
        1,
      );
      freeAt = Math.max(
        freeAt,
        current || waiting.length > 0 ? comesAt : comesAt + doctor.changeoverMin,
      );
      (next.act ?? (at => checkIn(next, at)))(comesAt);
    }
  }
};

/** A new doctor's first month, at a clinic that has left its average at the default. */
export const simulateMonth = (habits, seed) => {
  const draw = createDraws(seed);
  const history = [];
  return Array.from({length: WORKING_DAYS}, (_, index) =>
    playSitting({...USUAL_DOCTOR, ...habits}, draw, index + 1, history),
  ).flat();
};

export const shareHeld = outcomes =>
  outcomes.filter(
    ({expectedFrom, calledAt, expectedTo}) => expectedFrom <= calledAt && calledAt <= expectedTo,
  ).length / outcomes.length;

import {toOutcome} from '../../shared/processes/outcome';
import {redrawImage} from './redrawImage';

// The entry of the process that `cleanImage` starts.

const writeRedrawn = async () => {
  const redrawn = await redrawImage(Buffer.concat(await process.stdin.toArray()));
  process.stdout.write(redrawn ?? '');
  return {isRedrawn: redrawn !== null};
};

process.send?.(await toOutcome(writeRedrawn()));

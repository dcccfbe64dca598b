import { DAY_MARK_SIZE } from '../../theme/metrics';
import DayMarks from './DayMarks';

const CENTER = DAY_MARK_SIZE / 2;

/** Draws one day by itself. */
const DayMark = ({ habit, state }) => (
  <DayMarks
    habit={habit}
    marks={[{ x: CENTER, y: CENTER, state }]}
    hasGlyphs
    width={DAY_MARK_SIZE}
    height={DAY_MARK_SIZE}
  />
);

export default DayMark;

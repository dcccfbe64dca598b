import { useIsPastFirstFrame } from '../../hooks/useIsPastFirstFrame';

/** Draws `children` after the first frame. It is for content that starts below the fold. */
const Deferred = ({ children }) => (useIsPastFirstFrame() ? children : null);

export default Deferred;

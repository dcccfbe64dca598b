import { createRoot } from 'react-dom/client';
import Panel from './Panel';
import './panel.css';

/** react-native-web takes the window's size from `visualViewport`, so this reports the frame there. */
const reportFrameAsWindow = frame => {
  const realViewport = window.visualViewport;
  new ResizeObserver(() => {
    const value = {
      width: frame.clientWidth,
      height: frame.clientHeight,
      scale: 1,
    };
    Object.defineProperty(window, 'visualViewport', {
      value,
      configurable: true,
    });
    realViewport.dispatchEvent(new Event('resize'));
  }).observe(frame);
};

/** Turns the body into a device frame, and draws the panel beside it. */
export const mountPanel = props => {
  document.body.classList.add('framed');
  reportFrameAsWindow(document.body);
  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <Panel {...props} />,
  );
};

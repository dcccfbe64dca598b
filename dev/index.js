import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { createRuntime } from '../createRuntime';
import { createPreviewApi } from './previewApi';
import { createBrowserClock } from './standIns/browserClock';
import { browserFiles } from './standIns/browserFiles';
import { browserLocale } from './standIns/browserLocale';
import { DateTimeInput, Gradient } from './standIns/browserViews';
import { createStandIns } from './standIns/createStandIns';
import { enableSpaceKey } from './standIns/spaceKey';
import { createSavedSystemState } from './standIns/savedSystemState';
import { createWidgetHost } from './standIns/widgetHost';

const query = new URLSearchParams(location.search);
const deviceName = query.get('device') ?? 'default';
const system = createSavedSystemState(`amble-system-${deviceName}`);
const clock = createBrowserClock(system);

const runtime = createRuntime({
  ...createStandIns(system),
  storage: createAsyncStorage(`amble-${deviceName}`),
  clock,
  files: browserFiles,
  async loadCloud() {
    const { createBrowserCloud } = await import('./standIns/browserCloud');
    return createBrowserCloud(deviceName, system);
  },
  locale: browserLocale,
  views: { DateTimeInput, Gradient },
});

runtime.lifecycleService.start().then(async () => {
  const widgetHost = createWidgetHost(system, clock);
  window.amble = createPreviewApi(runtime, system, widgetHost);
  if (query.get('panel') !== '0') {
    const { mountPanel } = await import('./panel/mountPanel');
    mountPanel({ api: window.amble, runtime, system, widgetHost });
  }
});

// As on a phone, this takes the hidden tab out of the focus order.
enableScreens();
enableSpaceKey();
createRoot(document.getElementById('app')).render(
  <App runtime={runtime} textScale={Number(query.get('fontScale')) || 1} />,
);

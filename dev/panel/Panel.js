import { useState } from 'react';
import { useStore } from 'zustand';
import { DAY_MS } from '../../domain/days';
import { createId } from '../../domain/ids';
import { testLogins } from '../emulators.json';
import { createSampleExport } from '../sampleData';
import WidgetGallery from './WidgetGallery';

const CLOCK_STEPS = {
  '+1 min': 60000,
  '+1 hour': 3600000,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const SAMPLES = {
  '6 habits, 1 year': { habitCount: 6, dayCount: 365 },
  '20 habits, 5 years': { habitCount: 20, dayCount: 1826 },
};

const Group = ({ title, children }) => (
  <section>
    <h2>{title}</h2>
    <div className="controls">{children}</div>
  </section>
);

const Panel = ({ api, runtime, system, widgetHost }) => {
  const state = useStore(system);
  const [errorText, setErrorText] = useState(null);
  const { clock } = runtime;

  const renderAction = (label, action) => {
    const runAction = async () => {
      setErrorText(null);
      try {
        await action();
      } catch (error) {
        setErrorText(error.message);
      }
    };
    return (
      <button key={label} onClick={runAction}>
        {label}
      </button>
    );
  };

  const renderPermission = (label, field, values) => (
    <label>
      {label}
      <select
        value={state[field]}
        onChange={event => system.setState({ [field]: event.target.value })}
      >
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );

  const finishRun = () =>
    api.emitWorkout({
      id: createId(),
      type: 'running',
      minutes: 32,
      endedAt: new Date(clock.now()).toISOString(),
    });

  const loadSample = size => {
    const sample = createSampleExport({
      ...size,
      today: runtime.store.getState().today,
    });
    return api.importFile(
      'sample.json',
      new TextEncoder().encode(JSON.stringify(sample)),
    );
  };

  return (
    <aside className="panel" aria-label="Preview controls">
      <Group title="Widgets">
        <WidgetGallery widgetHost={widgetHost} onTap={api.tapWidget} />
        {renderAction(
          `Wake the app (${Object.keys(state.inbox).length} in the inbox)`,
          api.wake,
        )}
      </Group>
      <Group title="Health and notifications">
        {renderAction('Finish a 32-minute run', finishRun)}
        {renderPermission('Workouts', 'workoutPermission', [
          'granted',
          'denied',
          'unknown',
          'unavailable',
        ])}
        {renderPermission('Notifications', 'notificationPermission', [
          'granted',
          'denied',
        ])}
        {Object.entries(state.schedules).map(([id, { time, title, body }]) => (
          <p key={id}>
            {time} {title}: {body}
          </p>
        ))}
      </Group>
      <Group title="Clock">
        <p>
          {state.clockOffset === 0
            ? 'Follows the browser'
            : new Date(clock.now()).toLocaleString()}
        </p>
        {Object.entries(CLOCK_STEPS).map(([label, step]) =>
          renderAction(label, () =>
            system.setState({ clockOffset: state.clockOffset + step }),
          ),
        )}
        {renderAction('Reset', () => system.setState({ clockOffset: 0 }))}
      </Group>
      <Group title="Device">
        <label>
          <input
            type="checkbox"
            checked={!state.isOnline}
            onChange={event =>
              system.setState({ isOnline: !event.target.checked })
            }
          />
          Airplane mode
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event =>
              document.body.classList.toggle('tablet', event.target.checked)
            }
          />
          Tablet frame
        </label>
      </Group>
      <Group title="Sample data">
        {Object.entries(SAMPLES).map(([label, size]) =>
          renderAction(label, () => loadSample(size)),
        )}
      </Group>
      <Group title="Test logins">
        {testLogins.map(({ email, password }) =>
          renderAction(email, () => api.signIn(email, password)),
        )}
        <p role="status">{errorText}</p>
      </Group>
    </aside>
  );
};

export default Panel;

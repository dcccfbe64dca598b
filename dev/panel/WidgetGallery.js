import { useState } from 'react';
import { useColorScheme } from 'react-native';

const MEDIUM_HABIT_COUNT = 4;
const GLYPHS = { build: '✓', break: '–' };

const WidgetFace = ({ className, widget, onTap }) => {
  const scheme = useColorScheme();
  if (!widget) {
    return <div className={`widget ${className}`}>Choose a habit</div>;
  }
  const { habit, completed, caption, label } = widget;
  const { tone, onTone, background } = habit.colors[scheme];
  const colors = { '--tone': tone, '--on-tone': onTone, '--tint': background };
  return (
    <button
      className={`widget ${className} ${habit.kind}`}
      style={colors}
      aria-pressed={completed}
      onClick={() => onTap(habit.id)}
    >
      <span className="emoji">{habit.emoji}</span>
      <span className="words">
        <b>{habit.name}</b>
        <small>{className === 'control' ? label : caption}</small>
      </span>
      <span className="mark">{completed && GLYPHS[habit.kind]}</span>
    </button>
  );
};

/** Draws each kind of widget from the published snapshot and the inbox. */
const WidgetGallery = ({ widgetHost: { listHabitIds, readWidget }, onTap }) => {
  const habitIds = listHabitIds();
  const [boundId, setBoundId] = useState(null);
  if (boundId === null && habitIds.length > 0) {
    setBoundId(habitIds[0]);
  }
  const mediumIds =
    habitIds.length > 0 ? habitIds.slice(0, MEDIUM_HABIT_COUNT) : [null];

  const renderWidget = (className, title, ids = [boundId]) => (
    <figure className={className}>
      <div>
        {ids.map(id => (
          <WidgetFace
            key={id}
            className={className}
            widget={readWidget(id)}
            onTap={onTap}
          />
        ))}
      </div>
      <figcaption>{title}</figcaption>
    </figure>
  );

  return (
    <>
      <label>
        Bound to
        <select
          value={habitIds.includes(boundId) ? boundId : ''}
          onChange={event => setBoundId(event.target.value)}
        >
          <option value="">nothing</option>
          {habitIds.map(id => (
            <option key={id} value={id}>
              {readWidget(id).habit.name}
            </option>
          ))}
        </select>
      </label>
      <div className="gallery">
        {renderWidget('small', 'Small')}
        {renderWidget('lock', 'Lock screen')}
        {renderWidget('control', 'Control')}
        {renderWidget('medium', 'Medium', mediumIds)}
      </div>
    </>
  );
};

export default WidgetGallery;

.gallery {
  display: grid;
  width: 100%;
  grid-template-columns: 150px minmax(0, 1fr);
  gap: 6px 12px;
}
.gallery figure {
  margin: 0;
}
.gallery figure > div {
  overflow: hidden;
  border-radius: 20px;
}
.gallery figure.small {
  grid-row: span 2;
}
.gallery figure.medium {
  grid-column: span 2;
}
.gallery figcaption {
  margin-top: 2px;
  font-size: 12px;
  text-align: center;
}

.widget {
  box-sizing: border-box;
  display: flex;
  width: 100%;
  min-height: 63px;
  align-items: center;
  gap: 8px;
  padding: 4px 12px;
  border: none;
  background: var(--tint, light-dark(#fff, #1e1e1e));
  color: inherit;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
.widget .emoji {
  font-size: 22px;
}
.widget .words {
  flex: 1;
  min-width: 0;
}
.widget .words > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.widget b {
  font:
    14px DMSans-Bold,
    sans-serif;
}
.widget .mark {
  display: grid;
  width: 26px;
  height: 26px;
  flex: none;
  place-items: center;
  border: 2px solid var(--tone);
  border-radius: 50%;
  color: var(--on-tone);
}
.widget[aria-pressed='true'] .mark {
  background: var(--tone);
}
.widget.break .mark {
  --tone: light-dark(#565d57, #aaa);
}

.widget.medium {
  min-height: 44px;
}
.widget.small {
  height: 150px;
  flex-wrap: wrap;
  place-content: space-between;
  padding: 16px;
}
.widget.small .words {
  order: 1;
  flex-basis: 100%;
}
.widget.small .mark {
  width: 44px;
  height: 44px;
  font-size: 22px;
}
.widget.lock,
.widget.control {
  background: #333;
  color: #fff;
}
.widget:is(.lock, .control) .mark {
  --tone: #fff;
  --on-tone: #131313;
}
.widget.control .emoji {
  display: none;
}
.widget.control .mark {
  order: -1;
}

/** Runs in the page. Lists clipped text, overlaps, red, and targets below `minTargetSize`. */
export const findLayoutProblems = minTargetSize => {
  const CONTROLS =
    'button, input, [role=checkbox], [role=radio], [role=switch], [role=tab]';
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const elements = [...root.querySelectorAll('*')].filter(
    element =>
      element.checkVisibility({ visibilityProperty: true }) &&
      element.getBoundingClientRect().width > 0,
  );
  const problems = [];
  const report = (kind, ...subjects) =>
    problems.push(
      `${kind}: ${subjects.map(element => (element.ariaLabel ?? element.textContent).slice(0, 40)).join(' / ')}`,
    );

  const isRed = color => {
    const [red, green, blue, alpha = 1] =
      color.match(/[\d.]+/g)?.map(Number) ?? [];
    return alpha > 0 && red > 120 && green < red * 0.45 && blue < red * 0.6;
  };

  const hasOwnText = element =>
    [...element.childNodes].some(node => node.nodeType === Node.TEXT_NODE);

  const findLayer = element =>
    element === root ||
    element.role === 'status' ||
    /auto|scroll/.test(getComputedStyle(element).overflowY)
      ? element
      : findLayer(element.parentElement);

  const reportOverlaps = group => {
    const items = group.map(element => ({
      element,
      box: element.getBoundingClientRect(),
      layer: findLayer(element),
    }));
    items.forEach((first, index) =>
      items.slice(index + 1).forEach(second => {
        const width =
          Math.min(first.box.right, second.box.right) -
          Math.max(first.box.left, second.box.left);
        const height =
          Math.min(first.box.bottom, second.box.bottom) -
          Math.max(first.box.top, second.box.top);
        if (width > 1 && height > 1 && first.layer === second.layer) {
          report('overlap', first.element, second.element);
        }
      }),
    );
  };

  for (const element of elements) {
    const { color, backgroundColor, borderTopColor, fill, stroke } =
      getComputedStyle(element);
    if ([color, backgroundColor, borderTopColor, fill, stroke].some(isRed)) {
      report('red', element);
    }
  }

  const exposed = elements.filter(
    element => !element.closest('[aria-hidden=true]'),
  );
  const texts = exposed.filter(hasOwnText);
  const controls = exposed.filter(element => element.matches(CONTROLS));

  for (const element of [...texts, ...controls]) {
    const { left, right } = element.getBoundingClientRect();
    // Titles and calendar cells end in an ellipsis by design.
    const isOverflowing =
      element instanceof HTMLElement &&
      hasOwnText(element) &&
      getComputedStyle(element).textOverflow !== 'ellipsis' &&
      (element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 3);
    if (left < -1 || right > innerWidth + 1 || isOverflowing) {
      report('clipped', element);
    }
  }

  for (const control of controls) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < minTargetSize - 0.5) {
      report(`target of ${Math.round(width)}x${Math.round(height)}`, control);
    }
    if (control.tabIndex < 0 && control.ariaDisabled !== 'true') {
      report('no keyboard focus', control);
    }
  }

  reportOverlaps(texts);
  reportOverlaps(controls);
  return problems;
};

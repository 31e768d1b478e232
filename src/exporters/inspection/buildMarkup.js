import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value == null || value === false ? '' : escapeHtml(value);
}

/**
 * A template tag for HTML, whose result has the HTML as `text`. It escapes every value except its own results,
 * joins arrays, and leaves out null, undefined and false.
 */
export default function buildMarkup(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(''));
}

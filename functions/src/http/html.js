import escapeHtml from 'escape-html';

class HtmlFragment {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function renderValue(value) {
  if (value instanceof HtmlFragment) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}

/** A template tag that escapes every value except a nested `html` fragment. null and false render nothing. */
export function html(strings, ...values) {
  return new HtmlFragment(String.raw({ raw: strings }, ...values.map(renderValue)));
}

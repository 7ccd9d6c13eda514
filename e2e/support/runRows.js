/** Returns the accessible names of the rendered run rows from top to bottom, with plain spaces. */
export function readRunRowLabels(page) {
  // FlashList recycles its cells, so their order in the document is not their order on screen.
  return page.getByTestId('run-row').evaluateAll(rows =>
    rows
      .filter(row => row.checkVisibility({opacityProperty: true}))
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(row => row.ariaLabel.replace(/\u00A0/g, ' ')),
  );
}

export async function readRunRowNames(page) {
  return (await readRunRowLabels(page)).map(label => label.split(', ')[0]);
}

// Loads the Metro bundle that the page names in `data-bundle`, and shows a build error in its place.
const bundleUrl = new URL(`${document.body.dataset.bundle}?platform=web&dev=true`, location.href);
const root = document.getElementById('root');

async function showBuildError() {
  const {message} = await (await fetch(bundleUrl)).json();
  const output = document.createElement('pre');
  output.id = 'build-error';
  output.textContent = message;
  root.replaceChildren(output);
}

const script = document.createElement('script');
script.id = 'bundle';
script.src = bundleUrl;
script.onerror = showBuildError;
document.body.append(script);

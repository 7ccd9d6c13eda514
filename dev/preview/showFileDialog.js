/** Lets the user pick a file of the computer. Resolves with null when they cancel. */
export async function showFileDialog() {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const [file] = input.files;
  return file ? {name: file.name, bytes: new Uint8Array(await file.arrayBuffer())} : null;
}

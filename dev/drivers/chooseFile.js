/** Opens the browser's file chooser. Answers a File, or null if the user chose none. */
export function chooseFile(accept = '') {
  return new Promise((resolve) => {
    Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      onchange: ({ target }) => resolve(target.files[0]),
      oncancel: () => resolve(null),
    }).click();
  });
}

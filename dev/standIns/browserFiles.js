const URL_LIFETIME_MS = 60000;

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Sharing a file downloads it, and sharing text copies it. */
export const browserFiles = {
  async pickFile(assertFileSize) {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    assertFileSize(file.size);
    return new Uint8Array(await file.arrayBuffer());
  },

  async shareJsonFile(name, parts) {
    const href = URL.createObjectURL(
      new Blob(parts, { type: 'application/json' }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    setTimeout(() => URL.revokeObjectURL(href), URL_LIFETIME_MS);
  },

  shareText: text => navigator.clipboard.writeText(text),
};

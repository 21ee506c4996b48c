export const chooseFile = (mimeTypes, {capture} = {}) =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes?.join() ?? '';
    input.hidden = true;
    if (capture) {
      input.setAttribute('capture', capture);
    }
    const finish = () => {
      const [file] = input.files;
      input.remove();
      resolve(
        file
          ? {uri: URL.createObjectURL(file), name: file.name, type: file.type}
          : null,
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

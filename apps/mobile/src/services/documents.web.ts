export function saveCsv(name: string, text: string): Promise<void> {
  // Decoding the answer dropped the byte order mark, which Excel needs.
  const href = URL.createObjectURL(new Blob([text.replace(/^\uFEFF?/, '\uFEFF')], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
}

export function printPage(page: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    hidden: true,
    srcdoc: page,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  document.body.append(frame);
  return new Promise((resolve) => (frame.onload = () => resolve(frame.contentWindow?.print())));
}

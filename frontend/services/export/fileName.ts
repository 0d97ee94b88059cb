/** At four bytes each, this many still fit in a file name. */
const MOST_CHARACTERS = 60;
const NOT_IN_FILE_NAMES = /[\u0000-\u001f\ud800-\udfff<>:"/\\|?*%#^`[\]{}]/gu;

/** Keeps what every system takes in a file's name or address. */
export function fileNameOf(name: string, extension: 'pdf' | 'png'): string {
  const words = name.replace(NOT_IN_FILE_NAMES, ' ').replace(/\s+/g, ' ');
  const stem = [...words].slice(0, MOST_CHARACTERS).join('');
  return `${stem.replace(/^[. ]+|[. ]+$/g, '') || 'Plan'}.${extension}`;
}

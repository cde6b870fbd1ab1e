import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';
import * as yup from 'yup';

import { MAX_PROJECT_NAME_LENGTH } from './limits';

export const PRACTICE_PROJECT_NAME = 'Tutorial';

const UNTITLED_PATTERN = /^Untitled (\d{1,9})$/;
/** Characters that a file system forbids, or that a file URL would interpret. */
const UNSAFE_FILE_NAME_PATTERN = /[\\/:*?"<>|%#\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu;
/** At most 3 UTF-8 bytes each, which leaves room for a suffix within the limit of 255 bytes. */
const MAX_FILE_STEM_CODE_UNITS = 78;

/** Length is counted in user-perceived characters, so a flag or an accented letter is one. */
export const projectNameSchema = yup
  .string()
  .transform((name: unknown) =>
    typeof name === 'string' ? name.replace(/\p{Cc}+/gu, ' ').trim() : name,
  )
  .required('Give the project a name')
  .test(
    'maxLength',
    `Use ${MAX_PROJECT_NAME_LENGTH} characters or fewer`,
    (name) => countGraphemes(name ?? '') <= MAX_PROJECT_NAME_LENGTH,
  );

/** Returns the message to show beside the field, or null for a valid name. */
export function getProjectNameError(text: string): string | null {
  try {
    projectNameSchema.validateSync(text);
    return null;
  } catch (error) {
    return (error as yup.ValidationError).message;
  }
}

export function isUntitled(name: string): boolean {
  return UNTITLED_PATTERN.test(name);
}

export function createUntitledName(existingNames: readonly string[]): string {
  const highestNumber = existingNames.reduce(
    (highest, name) => Math.max(highest, Number(UNTITLED_PATTERN.exec(name)?.[1] ?? 0)),
    0,
  );
  return `Untitled ${highestNumber + 1}`;
}

/** "Name copy", then "Name copy 2" and so on, shortened to the length limit. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const characters = collectGraphemes(name.replace(/ copy( \d+)?$/, ''));
  const usedNames = new Set(existingNames);
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const stem = characters.slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length).join('');
    const copyName = stem.trimEnd() + suffix;
    if (!usedNames.has(copyName)) return copyName;
  }
}

/** A file name that is valid on iOS, Android, macOS and Windows. `suffix` includes the extension. */
export function createFileName(projectName: string, suffix: string): string {
  const safeName = projectName.replace(UNSAFE_FILE_NAME_PATTERN, ' ').replace(/^[\s.]+/, '');
  let stem = '';
  for (const character of collectGraphemes(safeName.replace(/\s+/g, ' '))) {
    if (stem.length + character.length > MAX_FILE_STEM_CODE_UNITS) break;
    stem += character;
  }
  return `${stem.trimEnd() || 'Project'} ${suffix}`;
}

/**
 * Characters that Windows or Android reject in a file name, or that java.net.URI rejects in the share copy's URI;
 * a leading dot, which hides a file; and the first letter of a Windows device name.
 */
const UNSAFE_CHARACTER_PATTERN = /["*/:<>?\\|[\]^]|^\.|^(?=(?:con|prn|aux|nul|com\d|lpt\d) *(?:\.|$))./gi;

const FULLWIDTH_CHARACTER_PATTERN = /[\uff01-\uff5e]/g;
const FULLWIDTH_OFFSET = 0xfee0;

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/**
 * Returns `name` with each unsafe character as its fullwidth form, which is safe and looks alike.
 * Both forms have the same `foldName`, so unique names give unique file names.
 */
export function encodeExportName(name: string): string {
  return name.replace(UNSAFE_CHARACTER_PATTERN, (character) => shiftCharacter(character, FULLWIDTH_OFFSET));
}

/** Reverses `encodeExportName`, and keeps every other fullwidth character. */
export function decodeExportName(baseName: string): string {
  const asciiName = baseName.replace(FULLWIDTH_CHARACTER_PATTERN, (character) =>
    shiftCharacter(character, -FULLWIDTH_OFFSET),
  );
  const encodedName = encodeExportName(asciiName);
  return baseName.replace(FULLWIDTH_CHARACTER_PATTERN, (character, index: number) =>
    encodedName.charAt(index) === character ? asciiName.charAt(index) : character,
  );
}

/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM_LENGTH = 60;

const DEFAULT_STEM = "Interline";

/** Other characters are reserved by a file system or break the libraries' URI parsing. */
const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}.,()'_-]+/gu;

/** Makes a name with an extension, which may hold a scan's title, safe as one path segment. */
export function sanitizeFileName(name: string): string {
  const extension = /\.\w+$/.exec(name)?.[0] ?? "";
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/^[. ]+/, "");
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join("").trimEnd();
  return (shortStem || DEFAULT_STEM) + extension;
}

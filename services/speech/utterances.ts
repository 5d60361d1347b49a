import { collapseWhiteSpace } from "@/storage/searchText";

/** Android rejects an utterance of over 4,000 characters and reports no error. */
export const MAX_UTTERANCE_LENGTH = 1000;

/**
 * Splits `text` at paragraphs and, where one is too long, after a sentence or a word. Single line
 * breaks become spaces, because a Braille line ends where the paper does.
 */
export function splitIntoUtterances(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .flatMap((paragraph) => splitParagraph(collapseWhiteSpace(paragraph)));
}

function splitParagraph(paragraph: string): string[] {
  if (paragraph.length <= MAX_UTTERANCE_LENGTH) {
    return paragraph === "" ? [] : [paragraph];
  }
  const head = paragraph.slice(0, MAX_UTTERANCE_LENGTH);
  const [utterance] = /^.*[.!?] /.exec(head) ?? /^.* /.exec(head) ?? [head];
  return [utterance.trimEnd(), ...splitParagraph(paragraph.slice(utterance.length).trimStart())];
}

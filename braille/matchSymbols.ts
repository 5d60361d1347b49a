import { parseDotNumbers } from "./dots";
import { isNumberCell } from "./numericMode";
import { SYMBOL_TABLE } from "./symbolTable";
import type { SymbolMatch } from "./symbolTable";

interface TrieNode {
  match?: SymbolMatch;
  children: Map<number | undefined, TrieNode>;
}

function buildTrie(): TrieNode {
  const root: TrieNode = { children: new Map() };
  for (const { notation, ...definition } of SYMBOL_TABLE) {
    const sequence = notation.split("-").map(parseDotNumbers);
    let node = root;
    for (const dots of sequence) {
      const child = node.children.get(dots) ?? { children: new Map() };
      node.children.set(dots, child);
      node = child;
    }
    node.match = { ...definition, cellCount: sequence.length };
  }
  return root;
}

const SYMBOL_TRIE = buildTrie();

function acceptsSuccessor(
  match: SymbolMatch,
  successor: SymbolMatch | undefined,
  successorDots: number | undefined,
): boolean {
  switch (match.requiredSuccessor) {
    case undefined:
      return true;
    case "plainLetter":
      return successor?.role === "letter";
    case "letter":
      return successor?.role === "letter" || successor?.indicator === "accent";
    case "numberCell":
      return isNumberCell(successorDots);
    case "anySymbol":
      return successor !== undefined && successor.role !== "space";
  }
}

/**
 * Returns, for each column of `dots`, the longest valid symbol that starts there outside numeric
 * mode. It runs right to left, because a prefix is valid only if the symbol after it is.
 */
export function matchSymbols(dots: readonly number[]): (SymbolMatch | undefined)[] {
  const matches = new Array<SymbolMatch | undefined>(dots.length).fill(undefined);
  for (let startCol = dots.length - 1; startCol >= 0; startCol--) {
    let node = SYMBOL_TRIE.children.get(dots[startCol]);
    for (let nextCol = startCol + 1; node; nextCol++) {
      if (node.match && acceptsSuccessor(node.match, matches[nextCol], dots[nextCol])) {
        matches[startCol] = node.match;
      }
      node = node.children.get(dots[nextCol]);
    }
  }
  return matches;
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import type { ScanRepository, ScanSummary } from "@/storage/types";

export const LIBRARY_PAGE_SIZE = 50;

type LibraryStatus = "loading" | "loadFailed" | "empty" | "noMatches" | "loaded";

interface SearchResult {
  status: LibraryStatus;
  scans: ScanSummary[];
}

export interface Library extends SearchResult {
  query: string;
  setQuery: (query: string) => void;
  loadNextPage: () => void;
  reload: () => void;
}

async function searchScans(
  repository: ScanRepository,
  query: string,
  limit: number,
): Promise<SearchResult> {
  try {
    const scans = await repository.search(query, limit);
    if (scans.length > 0) {
      return { status: "loaded", scans };
    }
    const isLibraryEmpty = (await repository.search("", 1)).length === 0;
    return { status: isLibraryEmpty ? "empty" : "noMatches", scans };
  } catch {
    return { status: "loadFailed", scans: [] };
  }
}

/** Searches the saved scans a page at a time, and again whenever the screen gains focus. */
export function useLibrary(): Library {
  const { scans: repository } = useServices();
  const [request, setRequest] = useState({ query: "", limit: LIBRARY_PAGE_SIZE });
  const [result, setResult] = useState<SearchResult>({ status: "loading", scans: [] });

  useFocusEffect(
    useCallback(() => {
      let isStale = false;
      void searchScans(repository, request.query, request.limit).then((nextResult) => {
        if (!isStale) {
          setResult(nextResult);
        }
      });
      return () => {
        isStale = true;
      };
    }, [repository, request]),
  );

  function loadNextPage(): void {
    if (result.scans.length === request.limit) {
      setRequest({ ...request, limit: request.limit + LIBRARY_PAGE_SIZE });
    }
  }

  return {
    ...result,
    query: request.query,
    setQuery: (query) => setRequest({ query, limit: LIBRARY_PAGE_SIZE }),
    loadNextPage,
    reload: () => setRequest((currentRequest) => ({ ...currentRequest })),
  };
}

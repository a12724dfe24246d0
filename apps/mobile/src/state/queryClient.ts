import { QueryClient } from "@tanstack/react-query";

/** Queries read local SQLite, so they stay fresh until a write or the clock invalidates them. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", staleTime: Number.POSITIVE_INFINITY, retry: false },
    mutations: { networkMode: "always" },
  },
});

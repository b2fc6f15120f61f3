import type { User } from "@fournil/domain";
import type { UseQueryResult } from "@tanstack/react-query";

import { useApiQuery } from "./useApiQuery";

export function useUsers(): UseQueryResult<User[]> {
  return useApiQuery("listUsers", {}, { select: ({ items }) => items });
}

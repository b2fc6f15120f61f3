import { useAccount } from "@/hooks/api";

/** The route prefix of the screens that a clerk and an administrator both have. */
export function useRolePath(): "/admin" | "/clerk" {
  return useAccount().role === "admin" ? "/admin" : "/clerk";
}

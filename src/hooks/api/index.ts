// The base that each resource's hook file builds on. Import those files by their own path.
export { isLinkError } from "@/services/api/apiClient";
export { signOut, switchAccount } from "@/stores/accountStore";
export { isConflictingOpening, type OutboxEntry } from "@/stores/outboxStore";
export { convertToDeviceTime, convertToServerTime, getServerNow } from "@/stores/serverStore";
export { createId } from "@/utils/createId";

export { useAccount, useOptionalAccount } from "./useAccount";
export { useApiMutation } from "./useApiMutation";
export { useApiQuery } from "./useApiQuery";
export { useBuildEnvelope } from "./useBuildEnvelope";
export { useOutboxActions, useOutboxEntries, useQueueWrite } from "./useOutbox";
export { useProducts } from "./useProducts";
export { useSectionTimeline, type SectionTimeline } from "./useSectionTimeline";
export { useIsOnline, useServerId, useServerNow, useToday } from "./useServer";
export { useApi } from "./useServices";
export { useShop } from "./useShop";

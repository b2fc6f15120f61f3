// The base that each resource's hook file builds on. Import those files by their own path.
export { isLinkError, type DownloadedFile, type FileContent } from "@/services/api/apiClient";
export { queryKeys } from "@/services/queries/apiQueries";
export type { QueueWriteInput, QueueWriteResult } from "@/services/queueWrite";
export { signOut, switchAccount } from "@/stores/accountStore";
export { isConflictingOpening, type OutboxEntry } from "@/stores/outboxStore";
export { convertToDeviceTime, convertToServerTime, getServerNow } from "@/stores/serverStore";
export { createId } from "@/utils/createId";

export { useAccount, useOptionalAccount } from "./useAccount";
export { useApiMutation, type ApiMutation } from "./useApiMutation";
export { useApiInfiniteQuery, useApiQuery, type ApiQueryOptions } from "./useApiQuery";
export { useBuildEnvelope, type DeviceEnvelope } from "./useBuildEnvelope";
export { useOutboxActions, useOutboxEntries, useQueueWrite } from "./useOutbox";
export { useProducts } from "./useProducts";
export { useSectionTimeline, type SectionTimeline } from "./useSectionTimeline";
export { useIsOnline, useServerId, useServerNow, useToday } from "./useServer";
export { useApi } from "./useServices";
export { useShop } from "./useShop";

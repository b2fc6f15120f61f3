import { ROUTES, type RouteName, type RouteRequest, type RouteResponse } from "@fournil/domain";

import { useAccountStore } from "@/stores/accountStore";

import type { ServerLink } from "../link/serverLink";
import type { ApiClient, DownloadedFile, FileContent, UploadRequest } from "./apiClient";

/** The client, bound to the shop's server and the signed-in user. It rejects at once offline. */
export interface ShopApi {
  sendRequest: <Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
  ) => Promise<RouteResponse<Name>>;
  uploadFile: <Name extends RouteName>(
    name: Name,
    request: UploadRequest<Name>,
    file: FileContent,
  ) => Promise<RouteResponse<Name>>;
  downloadFile: <Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
  ) => Promise<DownloadedFile>;
}

function getToken(name: RouteName): string | null {
  return ROUTES[name].roles === "public" ? null : useAccountStore.getState().token;
}

export function createShopApi(client: ApiClient, link: ServerLink): ShopApi {
  return {
    sendRequest: (name, request) =>
      link.runCall(getToken(name), (connection) => client.sendRequest(connection, name, request)),
    uploadFile: (name, request, file) =>
      link.runCall(getToken(name), (connection) =>
        client.uploadFile(connection, name, request, file),
      ),
    downloadFile: (name, request) =>
      link.runCall(getToken(name), (connection) => client.downloadFile(connection, name, request)),
  };
}
